"""Connection checks, and creation and removal of the dev, test and benchmark databases."""

import psycopg
import redis
from psycopg import sql
from sqlalchemy import URL, make_url

CONNECT_TIMEOUT_S = 10


def get_database_name(database_url: str | URL) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL names no database. Example: postgresql://localhost/brushbook_dev")
    return database_name


def check_redis(redis_url: str) -> None:
    client = redis.Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_S)
    try:
        client.ping()
    except redis.RedisError as error:
        raise SystemExit(f"Cannot connect to Redis. Start it, or set REDIS_URL to its address.\n{error}") from error
    finally:
        client.close()


def delete_redis_keys(redis_url: str, namespace: str) -> None:
    client = redis.Redis.from_url(redis_url)
    for key in client.scan_iter(f"*{namespace}*", count=1000):
        client.delete(key)
    client.close()


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False), autocommit=True, connect_timeout=CONNECT_TIMEOUT_S
        )
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to its address.\n{error}"
        ) from error


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    database_name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))
