"""gunicorn's settings for the Socket.IO server: `gunicorn --config gunicorn_sockets.py brushbook.wsgi_sockets:app`."""

import os

worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# A worker starts at about 100 MB and a socket adds 70 kB. A full worker leaves new connections to the others.
# Each connection needs a file descriptor, so `ulimit -n` must be higher.
worker_connections = 1200
