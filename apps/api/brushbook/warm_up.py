"""Does at start-up the one-time work that would delay a worker's first requests."""

from flask import Flask
from sqlalchemy.orm import configure_mappers


def warm_up(app: Flask) -> None:
    configure_mappers()
    for template_name in app.jinja_env.list_templates():
        app.jinja_env.get_template(template_name)
