"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count."""

worker_class = "gevent"
keepalive = 75
