"""gunicorn's production settings, which it reads from the working directory. Command-line options override them.

HTTP:      gunicorn brushbook.wsgi:app
Socket.IO: gunicorn --worker-class gevent brushbook.wsgi_sockets:app
"""

import gc
import os
from typing import Any

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Makes the default worker class threaded; gevent ignores it. It is below the size of the connection pool (5 + 10).
threads = 8
# Open connections per worker. Each needs a file descriptor, so `ulimit -n` must be higher.
worker_connections = 4000
# Longer than the idle timeout of common proxies (60 s), so that the proxy closes an idle connection first.
keepalive = 75
# URLs hold the tokens of clients' links.
accesslog = None


def post_worker_init(worker: Any) -> None:
    """Runs after a worker has loaded the application, before it accepts a request."""
    if worker.cfg.worker_class_str != "gevent":
        # A module-level import would precede gevent's monkey patching in the socket process.
        from brushbook.warm_up import warm_up

        warm_up(worker.wsgi)
    # Exclude the objects of start-up from garbage collection: a full pass over them stalls a request.
    gc.collect()
    gc.freeze()
    # With the default of 700, a request for a list runs dozens of collections.
    gc.set_threshold(10_000)
