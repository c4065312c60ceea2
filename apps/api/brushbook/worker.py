from collections.abc import Callable

from celery import Celery
from flask import Flask

from brushbook.config import Config
from brushbook.database.session import db
from brushbook.jobs import JOB_INTERVALS


def create_celery(app: Flask) -> Celery:
    config: Config = app.extensions["brushbook.config"]
    celery = Celery("brushbook", broker=config.redis_url)
    celery.conf.update(
        task_default_queue=config.redis_namespace,
        task_ignore_result=True,
        broker_connection_max_retries=None,
        # The schedule lives in memory; the database says what is due.
        beat_scheduler="celery.beat:Scheduler",
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
        # An export can occupy one process for minutes, and mail needs another.
        worker_concurrency=2,
    )
    for job, interval in JOB_INTERVALS.items():
        task = celery.task(name=job.__name__, shared=False)(_wrap_in_transaction(app, job))
        celery.add_periodic_task(interval.total_seconds(), task.s(), expires=interval.total_seconds() + 60)
    return celery


def _wrap_in_transaction(app: Flask, job: Callable[[], None]) -> Callable[[], None]:
    def run_job() -> None:
        with app.app_context():
            job()
            db.session.commit()

    return run_job
