"""The application credentials that the fake accepts."""

CONSUMER_KEY = "fake-consumer-key"
CONSUMER_SECRET = "fake-consumer-secret"
# A personal access token whose account has completed its seller settings.
SERVER_TOKEN = "fake-server-token"
