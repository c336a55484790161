"""A fake SMTP server that keeps the messages it receives and serves them over HTTP."""
