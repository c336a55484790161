import requests
from requests_oauthlib import OAuth1

from dev.fake_discogs.credentials import CONSUMER_KEY, CONSUMER_SECRET, SERVER_TOKEN

BLUE_HOURS_ID = 90_000_010
BLUE_HOURS_PRICE_PATH = f"/marketplace/price_suggestions/{BLUE_HOURS_ID}"


class DiscogsSession(requests.Session):
    """Takes paths instead of URLs and sends a valid User-Agent."""

    def __init__(self, base_url):
        super().__init__()
        self.base_url = base_url
        self.headers["User-Agent"] = "RingwearTest/1.0"

    def request(self, method, path, **arguments):
        return super().request(method, self.base_url + path, timeout=30, **arguments)


def create_oauth(*token_and_secret, **arguments):
    return OAuth1(
        CONSUMER_KEY, CONSUMER_SECRET, *token_and_secret, signature_method="PLAINTEXT", **arguments
    )


def create_server_session(fake):
    session = DiscogsSession(fake.url)
    session.headers["Authorization"] = f"Discogs token={SERVER_TOKEN}"
    return session


def create_user_session(fake, username):
    session = DiscogsSession(fake.url)
    session.auth = create_oauth(*fake.create_access_token(username))
    return session


def fetch_page(session, page=1, username="collector_250", **parameters):
    return session.get(
        f"/users/{username}/collection/folders/0/releases",
        params={"page": page, "per_page": 100, "sort": "added", **parameters},
    )
