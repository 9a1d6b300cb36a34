from config.settings.base import *  # noqa: F403
from config.settings.base import env
from config.settings.redis_backends import *  # noqa: F403

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
GOOGLE_CLIENT_IDS = env.list("GOOGLE_CLIENT_IDS")
