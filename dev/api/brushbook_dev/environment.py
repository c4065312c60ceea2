"""The server's environment in development: default variables, and the data that belongs to a database."""

import os
import shutil
import socket
import tempfile
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import replace
from ipaddress import IPv4Address
from pathlib import Path
from secrets import token_hex

import psutil
from sqlalchemy import URL, make_url

from brushbook.config import Config, load_config
from brushbook_dev import databases

LOOPBACK_ADDRESS = "127.0.0.1"
DEFAULT_PORT = "5050"
EXPO_PORT = 8081
DEFAULT_DATABASE_URL = "postgresql:///brushbook_dev"
DEFAULT_REDIS_URL = f"redis://{LOOPBACK_ADDRESS}:6379/0"
VIRTUAL_INTERFACE_PREFIXES = ("br-", "bridge", "docker", "tun", "utun", "veth", "virbr", "vmnet")
MIN_BCRYPT_ROUNDS = 4


def find_lan_address() -> str:
    """Return the IPv4 address at which a phone on the same network reaches this machine."""
    interface_stats = psutil.net_if_stats()
    for name, addresses in psutil.net_if_addrs().items():
        if name.startswith(VIRTUAL_INTERFACE_PREFIXES) or not interface_stats[name].isup:
            continue
        for address in addresses:
            if address.family == socket.AF_INET:
                ip_address = IPv4Address(address.address)
                if not (ip_address.is_loopback or ip_address.is_link_local):
                    return address.address
    return LOOPBACK_ADDRESS


def get_loopback_url() -> str:
    """Return the address at which the dev server and its worker reach the dev server."""
    return f"http://{LOOPBACK_ADDRESS}:{os.environ.get('PORT', DEFAULT_PORT)}"


def get_data_directory(database_url: str | URL) -> Path:
    """Return the directory of the media and the mail that belong to the database."""
    return Path(tempfile.gettempdir()) / "brushbook" / databases.get_database_name(database_url)


def build_variables(environ: Mapping[str, str], public_address: str = LOOPBACK_ADDRESS) -> dict[str, str]:
    """Return `environ` with a default for every variable that it lacks."""
    database_url = environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    port = environ.get("PORT", DEFAULT_PORT)
    return {
        "PORT": port,
        "DATABASE_URL": database_url,
        "REDIS_URL": DEFAULT_REDIS_URL,
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "PUBLIC_URL": f"http://{public_address}:{port}",
        "APP_LINK_URL": f"exp://{public_address}:{EXPO_PORT}/--/",
        "MEDIA_DIRECTORY": str(get_data_directory(database_url) / "media"),
        # load_config requires these two, although the dev server sends nothing over SMTP.
        "MAIL_SERVER": LOOPBACK_ADDRESS,
        "MAIL_SENDER": "hello@brushbook.example",
        **environ,
    }


def load_dev_config(variables: Mapping[str, str]) -> Config:
    return replace(load_config(variables), bcrypt_rounds=MIN_BCRYPT_ROUNDS)


def delete_data(variables: Mapping[str, str]) -> None:
    """Delete the database of `variables` with its media, mail and Redis keys."""
    config = load_config(variables)
    databases.drop_database(variables["DATABASE_URL"])
    databases.delete_redis_keys(config.redis_url, config.redis_namespace)
    shutil.rmtree(get_data_directory(config.database_url), ignore_errors=True)


@contextmanager
def use_temporary_data(environ: Mapping[str, str]) -> Iterator[dict[str, str]]:
    """Yield `environ` with a new, empty database on the same server, and delete its data afterwards."""
    url = make_url(environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(database=f"brushbook_tmp_{token_hex(6)}")
    temporary_environ = {**environ, "DATABASE_URL": url.render_as_string(hide_password=False)}
    variables = build_variables(temporary_environ)
    databases.check_redis(variables["REDIS_URL"])
    databases.create_database_if_missing(variables["DATABASE_URL"])
    try:
        yield temporary_environ
    finally:
        delete_data(variables)
