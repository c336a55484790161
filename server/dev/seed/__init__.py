"""Demo data, one module per feature. `manage.py seed` runs the steps in file-name order.

Name a step `step_NN_feature.py` and define `seed_data(user: User) -> None` in it; user is the
test login. All steps run once, in one transaction, without network access or a worker.
"""

TEST_LOGIN_EMAIL = "mara@example.com"
