"""Production entry point of the job worker: `celery -A brushbook.wsgi_worker worker --beat`."""

from brushbook.worker import create_celery
from brushbook.wsgi import app

celery = create_celery(app)
