"""A fake Discogs: OAuth 1.0a, collections, search, releases, prices and covers, over HTTP.

In pytest, the `fake_discogs` fixture is a running `state.FakeDiscogs` that the Discogs settings
point at. It is reset after each test.

    def test_import_pauses_on_a_server_error(fake_discogs):
        token, secret = fake_discogs.create_access_token("collector_250")  # no consent page
        fake_discogs.add_fault(endpoint="collection", page=2, status=500, count=1)
        ...
        assert fake_discogs.count_requests(endpoint="collection") == 2

Accounts
    collector_0, collector_250 (distinct, graded vinyl), collector_10000 (the same), and
    collector_450 (432 distinct vinyl releases, 11 extra copies, 7 CDs; mostly ungraded).
    `accounts[username].items` and `.fields` hold the JSON that is served, oldest item first.
    `add_account(Account(username, description, items))` serves items of your own.
    To pass the consent page, POST `decision=authorize&username=...` (or `decision=decline`) to
    the authorize URL; the response redirects to the callback.

Releases
    Every id below 99,000,000 exists; higher ids answer 404. `catalog.releases.generate_release`
    returns an id's data. Search covers 2,600 albums in five pressings each: 90000010 to 90000014
    are "Blue Hours" by Ada Marlowe (original, foreign, reissue, colored, CD). About 3% of
    releases have no price suggestions.

Controls
    add_fault(status=429, retry_after_seconds=1, count=1)   see `faults.Fault` for all attributes
    add_fault(username=..., page=2, delay_seconds=3)        a slow page
    add_fault(username=..., page=2, stall=True)             held until remove_fault(fault.id)
    revoke_tokens(username)                                 401 until the user authorizes again
    remove_item(username, index=0, after_page=1)            a removal between pages
    set_price(release_id, 40.0, currency="EUR")             None for no suggestions
    remove_seller_settings()                                404 on every price request
    requests_per_minute = 1000                              the moving window's limit, default 60
    list_requests(...), count_requests(...)                 filtered like a fault

`views/control.py` offers the same over HTTP.
"""
