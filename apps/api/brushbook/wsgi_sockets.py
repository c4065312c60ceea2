"""Production entry point of the Socket.IO server. It loads only what authenticating a socket needs."""

import os

from flask import Flask
from flask_jwt_extended import JWTManager

from brushbook.config import load_config
from brushbook.database.session import init_database
from brushbook.live.server import attach_socket_server

config = load_config(os.environ)
app = Flask("brushbook", static_folder=None)
app.secret_key = config.secret_key
app.extensions["brushbook.config"] = config
init_database(app, config.database_url)
JWTManager(app)
attach_socket_server(app, "gevent")


@app.get("/health")
def get_health() -> dict[str, str]:
    return {"status": "ok"}
