"""Production entry point of the operator's commands: `flask --app brushbook.cli db upgrade`."""

from brushbook.database.migrations import init_migrations
from brushbook.wsgi import app

__all__ = ["app"]

init_migrations(app)
