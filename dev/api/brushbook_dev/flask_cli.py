"""The app for Flask's commands, with the dev defaults: `npm run flask -- db migrate`."""

import os

from brushbook_dev import environment
from brushbook_dev.app import create_dev_app

app = create_dev_app(environment.load_dev_config(environment.build_variables(os.environ)))
