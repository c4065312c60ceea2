"""Writes go through this process; the events arrive from the production socket process, through Redis."""

from contextlib import ExitStack
from datetime import timedelta

import pytest
import redis
import socketio

from brushbook.accounts import sessions
from tests.support.gunicorn import run_gunicorn

TIMEOUT_S = 30


@pytest.fixture
def clock():
    """Keep the real time, which the socket process uses to check tokens."""


@pytest.fixture(scope="module")
def socket_url(environ, migrated_app):
    with run_gunicorn("brushbook.wsgi_sockets:app", environ, "--config", "gunicorn_sockets.py") as url:
        yield url


@pytest.fixture
def connect_socket(socket_url, config):
    with ExitStack() as stack:

        def connect(token):
            socket = stack.enter_context(socketio.SimpleClient(reconnection=False))
            socket.connect(socket_url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_S)
            while redis.from_url(config.redis_url).pubsub_numsub(config.redis_namespace)[0][1] == 0:
                socket.client.sleep(0.05)
            return socket

        yield connect


def test_write_emits_only_the_type_and_the_id(artist, connect_socket):
    socket = connect_socket(artist.tokens.access_token)

    client = artist.create_client(allergies="Latex")

    assert socket.receive(TIMEOUT_S) == ["change", {"type": "clients", "id": client["id"]}]


def test_write_of_another_business_emits_nothing(artist, other_artist, connect_socket):
    socket = connect_socket(artist.tokens.access_token)

    other_artist.create_client()
    own_service = artist.create_service()

    assert socket.receive(TIMEOUT_S)[1]["id"] == own_service["id"]


def test_refused_write_emits_nothing(artist, connect_socket):
    artist.create_booking()
    overlapping_body = artist.build_booking()
    socket = connect_socket(artist.tokens.access_token)

    artist.post("/bookings", overlapping_body)
    window = artist.create_window()

    assert socket.receive(TIMEOUT_S)[1]["id"] == window["id"]


def test_invalid_token_is_refused(app, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket("not-a-token")


def test_socket_is_disconnected_when_its_token_expires(artist, connect_socket, monkeypatch):
    monkeypatch.setattr(sessions, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=4))
    artist.sign_in()
    socket = connect_socket(artist.tokens.access_token)

    socket.client.eio.read_loop_task.join(TIMEOUT_S)

    assert not socket.client.connected
