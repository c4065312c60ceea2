"""Production entry point of the job worker: `celery -A brushbook.wsgi_worker worker --beat`."""

from brushbook import wsgi
from brushbook.worker import create_celery

app = create_celery(wsgi.app)
