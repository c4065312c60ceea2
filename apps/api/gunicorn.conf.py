"""gunicorn's settings for the HTTP server, which it reads from the working directory: `gunicorn brushbook.wsgi:app`."""

import ctypes
import gc
import os
import platform
from typing import Any

from brushbook.pdf.process import pdf_process
from brushbook.warm_up import warm_up

# The numbers of `mallopt` parameters, from glibc's malloc.h.
M_MMAP_THRESHOLD, M_ARENA_MAX = -3, -8
MMAP_THRESHOLD_BYTES = 512 * 1024

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Makes the default worker class threaded. It is below the size of the connection pool (5 + 10).
threads = 8
# Workers share the memory of the loaded application. Loading it opens no connection.
preload_app = True
# Longer than the idle timeout of common proxies (60 s), so that the proxy closes an idle connection first.
keepalive = 75
# URLs hold the tokens of clients' links.
accesslog = None


def when_ready(server: Any) -> None:
    """Runs in the master process, before it forks the workers."""
    if platform.libc_ver()[0] == "glibc":
        _limit_retained_memory()
    warm_up(server.app.wsgi())
    # Exclude the objects of start-up from garbage collection: a pass over them stalls a request and unshares them.
    gc.collect()
    gc.freeze()
    # With the default of 700, a request for a list runs dozens of collections.
    gc.set_threshold(10_000)


def post_worker_init(_worker: Any) -> None:
    pdf_process.start()


def _limit_retained_memory() -> None:
    libc = ctypes.CDLL(None)
    # By default glibc raises this threshold up to 32 MB, and then retains the freed buffers of an upload.
    libc.mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)
    # By default each thread has an arena, whose freed memory no other thread reuses.
    libc.mallopt(M_ARENA_MAX, 1)
