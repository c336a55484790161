from uuid import UUID

from celery import shared_task

from ringwear.imports.services.worker import claim_due_jobs, import_pages


@shared_task
def run_import(job_id: UUID) -> None:
    import_pages(job_id)


@shared_task
def restart_due_imports() -> None:
    for job_id in claim_due_jobs():
        run_import.delay(job_id)
