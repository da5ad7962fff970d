"""Development entry point of the API."""

from gevent.threadpool import ThreadPoolExecutor

from dev.app import create_app
from kargha.core.cooperative_io import enable_cooperative_queries
from kargha.services import IMAGE_THREAD_COUNT

enable_cooperative_queries()
app = create_app(image_executor=ThreadPoolExecutor(IMAGE_THREAD_COUNT))
