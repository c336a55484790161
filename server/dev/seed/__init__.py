"""Demo data, one module per feature. `manage.py seed` runs the modules in file-name order.

Name a module `step_NN_feature.py` and define `seed_data(user: User) -> None` in it; user is the
test login. All modules run once, in one transaction, without network access or a worker.
"""

TEST_LOGIN_EMAIL = "mara@example.com"
