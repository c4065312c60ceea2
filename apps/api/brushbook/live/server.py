"""The Socket.IO server. A socket joins the room of its business until its access token expires."""

import time
from typing import Literal

from flask import Flask, request
from flask_socketio import SocketIO, join_room

from brushbook.accounts.sessions import authenticate_access_token
from brushbook.config import Config
from brushbook.errors import UnauthorizedError

EXPIRY_CHECK_INTERVAL_S = 5


def attach_socket_server(app: Flask, async_mode: Literal["threading", "gevent"]) -> SocketIO:
    config: Config = app.extensions["brushbook.config"]
    # The token is in the handshake payload, not in a cookie, so the origin grants nothing.
    server = SocketIO(
        app,
        async_mode=async_mode,
        message_queue=config.redis_url,
        channel=config.redis_namespace,
        cors_allowed_origins="*",
    )
    expiry_by_socket_id: dict[str, int] = {}

    def accept_connection(auth: object = None) -> bool:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            identity = authenticate_access_token(str(token))
        except UnauthorizedError:
            return False
        if identity.business is None:
            return False
        join_room(str(identity.business.id))
        expiry_by_socket_id[_get_socket_id()] = identity.expires_at
        return True

    def remove_connection(_reason: str) -> None:
        expiry_by_socket_id.pop(_get_socket_id(), None)

    def disconnect_expired_sockets() -> None:
        while True:
            server.sleep(EXPIRY_CHECK_INTERVAL_S)
            for socket_id, expires_at in list(expiry_by_socket_id.items()):
                if expires_at <= time.time():
                    server.server.disconnect(socket_id, ignore_queue=True)  # type: ignore[attr-defined]

    server.on_event("connect", accept_connection)
    server.on_event("disconnect", remove_connection)
    server.start_background_task(disconnect_expired_sockets)
    return server


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
