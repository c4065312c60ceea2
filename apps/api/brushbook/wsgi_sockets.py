"""Production entry point of the Socket.IO server: `gunicorn -k gevent brushbook.wsgi_sockets:app`."""

from brushbook.live.server import attach_socket_server
from brushbook.wsgi import app

__all__ = ["app"]

attach_socket_server(app, "gevent")
