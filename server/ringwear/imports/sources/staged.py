"""Keeps the parsed items of an uploaded file in the database, and reads them one page a call."""

import math
from collections.abc import Sequence

from ringwear.imports.items import ImportItem, ImportPage
from ringwear.imports.models import ImportJob, StagedPage

STAGED_PAGE_SIZE = 1000


def stage_items(job: ImportJob, items: Sequence[ImportItem]) -> None:
    for page_index in range(count_pages(len(items))):
        page_items = items[page_index * STAGED_PAGE_SIZE : (page_index + 1) * STAGED_PAGE_SIZE]
        StagedPage.objects.create(
            job=job, number=page_index + 1, items=[vars(item) for item in page_items]
        )


def read_staged_page(job: ImportJob) -> ImportPage:
    page = job.staged_pages.get(number=job.last_page + 1)
    total = job.total or 0
    return ImportPage(
        items=[ImportItem(**item) for item in page.items],
        total=total,
        last_page=page.number,
        is_final=page.number >= count_pages(total),
    )


def count_pages(item_count: int) -> int:
    return max(1, math.ceil(item_count / STAGED_PAGE_SIZE))
