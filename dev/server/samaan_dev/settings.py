"""Development settings: the server with test logins and optional stand-ins handed in."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, env

if env.str("REDIS_URL", default=""):
    from config.settings.redis_backends import *  # noqa: F403
else:
    from config.settings.in_process_backends import *  # noqa: F403

SECRET_KEY = "development-secret-key"
# A phone on the same network connects by the computer's address.
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "samaan_dev"]
# The browser preview is served from another port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True

if env.str("DEV_RECIPE_SEARCH", default="") == "fixture":
    MIDDLEWARE.append("samaan_dev.recipe_search.RecipeFixtureMiddleware")

if env.str("DEV_CATALOG", default="") == "fixture":
    MIDDLEWARE.append("samaan_dev.catalog.CatalogFixtureMiddleware")

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
ID_TOKEN_VERIFIER = "samaan_dev.verifier.verify_dev_id_token"

if extractor_mode := env.str("DEV_BILL_EXTRACTOR", default=""):
    extractor_by_mode = {
        "fixture": "samaan_dev.extractor.extract_fixture",
        "delay": "samaan_dev.extractor.extract_with_delay",
        "timeout": "samaan_dev.extractor.extract_with_timeout",
        "fail": "samaan_dev.extractor.extract_with_failure",
    }
    if extractor_mode not in extractor_by_mode:
        raise SystemExit(f"DEV_BILL_EXTRACTOR must be one of {', '.join(extractor_by_mode)}.")
    BILL_EXTRACTOR = extractor_by_mode[extractor_mode]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
