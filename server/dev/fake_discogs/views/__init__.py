"""The fake's HTTP routes, one Flask blueprint per module."""
