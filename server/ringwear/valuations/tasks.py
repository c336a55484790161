from celery import shared_task

from ringwear.valuations.services.catalog_refresh import spend_background_budget
from ringwear.valuations.services.prices import recompute_valuations
from ringwear.valuations.services.snapshots import create_snapshots


@shared_task
def refresh_catalog_data() -> None:
    spend_background_budget()


@shared_task
def run_nightly_valuation() -> None:
    recompute_valuations()
    create_snapshots()
