"""The production HTTP server. GUNICORN_CMD_ARGS and command-line options override these values."""

import os

wsgi_app = "config.wsgi:application"
bind = "127.0.0.1:8000"

worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Each thread needs one connection, so keep DATABASE_POOL_SIZE at least this large.
threads = 10

# Longer than a proxy's usual 60 s, so the proxy is the side that closes an idle connection.
keepalive = 75
# A bill extraction can take 30 s.
graceful_timeout = 35
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    # Imported here because it needs the application that the worker has just loaded.
    from config.warmup import warm_up_process

    warm_up_process()
