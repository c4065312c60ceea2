import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres")).set(drivername="postgresql")


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the server that DATABASE_URL names."""
    name = f"brushbook_test_{uuid4().hex[:12]}"
    maintenance_url = SERVER_URL.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        try:
            yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
