from celery import shared_task

from ringwear.valuations.services.catalog_refresh import refresh_catalog
from ringwear.valuations.services.prices import recompute_valuations
from ringwear.valuations.services.snapshots import create_snapshots


@shared_task
def refresh_catalog_data() -> None:
    refresh_catalog()


@shared_task
def run_nightly_valuation() -> None:
    recompute_valuations()
    create_snapshots()
