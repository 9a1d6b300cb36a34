"""Settings for pytest, mypy and schema generation."""

from config.settings.base import *  # noqa: F403
from config.settings.in_process_backends import *  # noqa: F403

SECRET_KEY = "test-secret-key"
ALLOWED_HOSTS = ["testserver", "localhost", "127.0.0.1"]
GOOGLE_CLIENT_IDS = ["android-client-id", "ios-client-id"]
