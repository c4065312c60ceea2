"""gunicorn's settings for the Socket.IO server: `gunicorn --config gunicorn_sockets.py brushbook.wsgi_sockets:app`."""

worker_class = "gevent"
# Each connection needs a file descriptor, so `ulimit -n` must be higher.
worker_connections = 4000
