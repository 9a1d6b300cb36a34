"""The cache, channel layer and Celery broker, all on the server at REDIS_URL."""

from config.settings.base import env

REDIS_URL: str = env.str("REDIS_URL")
# Seconds that each Redis call may take, so that an outage delays a request only briefly.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}

CACHES = {
    "default": {
        "BACKEND": "samaan.core.cache.FallbackRedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUT_OPTIONS,
    }
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "samaan.core.channel_layer.BackgroundPublishChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}
CELERY_BROKER_URL = REDIS_URL
# These bound a producer's wait. A worker reconnects indefinitely.
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
