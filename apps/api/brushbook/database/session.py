from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL

from brushbook.database.base import Base

# The default random_page_cost of 4 describes a spinning disk, and makes the planner scan a table to join a few rows.
POSTGRES_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"
ENGINE_OPTIONS = {
    "pool_pre_ping": True,
    # Parameters hold private data and must stay out of logged exceptions.
    "hide_parameters": True,
    # Generic plans of prepared statements are slow for the range and trigram indexes.
    "connect_args": {"prepare_threshold": None, "connect_timeout": 5, "options": POSTGRES_OPTIONS},
}

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False}, engine_options=ENGINE_OPTIONS)


def init_database(app: Flask, database_url: URL) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    db.init_app(app)
