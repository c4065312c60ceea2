"""Runs the Celery worker, with its scheduler, as a child process of the dev server."""

import multiprocessing
import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from signal import SIGKILL
from threading import Thread

from brushbook.config import Config
from brushbook.worker import create_celery
from brushbook_dev.app import create_dev_app

WORKER_ARGUMENTS = ["--quiet", "worker", "--beat", "--without-heartbeat", "--loglevel=WARNING"]


@contextmanager
def run_worker(config: Config) -> Iterator[None]:
    """Call this before any thread starts. A fork shares the imported modules and the clock of the server."""
    process = multiprocessing.get_context("fork").Process(target=_process_jobs, args=(config,))
    process.start()
    assert process.pid is not None
    try:
        yield
    finally:
        # Each job is a database transaction, so killing the worker and its scheduler loses nothing.
        with suppress(ProcessLookupError):
            os.killpg(process.pid, SIGKILL)
        process.kill()
        process.join()


def _process_jobs(config: Config) -> None:
    # A session of its own keeps Ctrl+C away from the worker, and groups it with the scheduler process.
    os.setsid()
    Thread(target=_exit_with_parent, daemon=True).start()
    celery = create_celery(create_dev_app(config))
    celery.conf.worker_redirect_stdouts = False
    celery.start(WORKER_ARGUMENTS)


def _exit_with_parent() -> None:
    parent = multiprocessing.parent_process()
    assert parent is not None
    parent.join()
    os.killpg(os.getpid(), SIGKILL)
