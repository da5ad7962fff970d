"""Production entry point of the API: `gunicorn kargha.wsgi:app`."""

import gc

from gevent.threadpool import ThreadPoolExecutor

from kargha.app import create_app
from kargha.core.cooperative_io import enable_cooperative_queries
from kargha.core.settings import load_settings
from kargha.services import IMAGE_THREAD_COUNT, create_services

enable_cooperative_queries()
settings = load_settings()
app = create_app(settings, create_services(settings, ThreadPoolExecutor(IMAGE_THREAD_COUNT)))
# A full collection would otherwise traverse the libraries' objects, and stall every request.
gc.freeze()
