"""Fails unless the migrations, applied to an empty database, produce the schema of the models."""

import os

from flask_migrate import check, upgrade

from brushbook_dev.app import create_dev_app
from brushbook_dev.environment import build_variables, load_dev_config, use_temporary_data

if __name__ == "__main__":
    with use_temporary_data(os.environ) as environ:
        app = create_dev_app(load_dev_config(build_variables(environ)))
        with app.app_context():
            upgrade()
            check()
