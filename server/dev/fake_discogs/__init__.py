"""A fake Discogs: OAuth 1.0a, collections, search, releases, prices and covers, over HTTP.

docs/development.md lists its accounts, releases and controls. In pytest, the `fake_discogs` fixture
is a running `state.FakeDiscogs` that the Discogs settings point at. It is reset after each test.

    def test_import_pauses_on_a_server_error(fake_discogs):
        token, secret = fake_discogs.create_access_token("collector_250")
        fake_discogs.add_fault(endpoint="collection", page=2, status=500, count=1)
        ...
        assert fake_discogs.count_requests(endpoint="collection") == 2
"""
