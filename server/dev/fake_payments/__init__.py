"""A payment provider that moves no money.

`gateway` holds the state, `views` serves it over HTTP with a hosted page, and `client` is the
PaymentProvider that calls those views. pytest and the seed use the gateway in their own process.
"""
