"""Settings shared by production, tests and the development server."""

import os
from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]
MEGABYTE = 1024 * 1024

INSTALLED_APPS = [
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "samaan.core",
    "samaan.accounts",
    "samaan.households",
    "samaan.catalog",
    "samaan.pantry",
    "samaan.expenses",
    "samaan.bills",
    "samaan.nutrition",
    "samaan.sync",
    "samaan.privacy",
    "samaan.imports",
]

MIDDLEWARE = [
    "samaan.core.request_context.RequestContextMiddleware",
    "django.middleware.security.SecurityMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False

DATABASES = {"default": env.db("DATABASE_URL", default="postgres://localhost/samaan")}
DATABASES["default"]["ENGINE"] = "samaan.core.database_backend"
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # Seconds that a request waits for a connection before it gets a 503.
    "timeout": 10,
}
# JIT compilation costs our queries more than it saves, and the default page cost is a hard disk's.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c jit=off -c random_page_cost=1.1")
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

USE_I18N = False
USE_TZ = True
TIME_ZONE = "UTC"

# Requests

DEFAULT_MAX_BODY_BYTES = 1 * MEGABYTE
MAX_BODY_BYTES_BY_PATH_PREFIX = {"/bills/extract": 15 * MEGABYTE, "/imports/": 5 * MEGABYTE}
DATA_UPLOAD_MAX_MEMORY_SIZE = DEFAULT_MAX_BODY_BYTES
# Django spools a body above this size to disk, and a bill image must stay in memory.
FILE_UPLOAD_MAX_MEMORY_SIZE = max(MAX_BODY_BYTES_BY_PATH_PREFIX.values())
FILE_UPLOAD_HANDLERS = ["django.core.files.uploadhandler.MemoryFileUploadHandler"]

# API

REST_FRAMEWORK: dict[str, Any] = {
    "COERCE_DECIMAL_TO_STRING": False,
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "samaan.households.authentication.MembershipTokenAuthentication"
    ],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PARSER_CLASSES": ["samaan.core.parsers.CamelCaseJSONParser"],
    "DEFAULT_PERMISSION_CLASSES": ["samaan.households.permissions.IsHouseholdMember"],
    "DEFAULT_RENDERER_CLASSES": ["samaan.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "samaan.core.openapi.ErrorResponseSchema",
    "DEFAULT_THROTTLE_RATES": {
        "bill_extraction": "60/hour",
        "data_export": "10/hour",
        "failed_invite": "10/hour",
        "failed_sign_in": "60/minute",
        "sign_in": "60/minute",
    },
    "EXCEPTION_HANDLER": "samaan.core.exception_handler.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Samaan API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ExpenseType": "samaan.core.choices.ExpenseType",
        "ExpenseAction": "samaan.expenses.choices.ExpenseAction",
        "ExpenseField": "samaan.expenses.choices.ExpenseField",
        "ExpenseOrigin": "samaan.expenses.choices.ExpenseOrigin",
        "Frequency": "samaan.expenses.choices.Frequency",
        "SplitMode": "samaan.expenses.choices.SplitMode",
        "TripCover": "samaan.expenses.choices.TripCover",
        "CartLineSource": "samaan.pantry.choices.CartLineSource",
        "CartLineStatus": "samaan.pantry.choices.CartLineStatus",
        "StockEventKind": "samaan.pantry.choices.StockEventKind",
        "StockEventSource": "samaan.pantry.choices.StockEventSource",
        "SuggestionReason": "samaan.pantry.choices.SuggestionReason",
        "OperationStatus": "samaan.sync.models.OperationStatus",
        "ParticipantStatus": "samaan.households.models.ParticipantStatus",
        "Aim": "samaan.nutrition.choices.Aim",
        "Course": "samaan.nutrition.choices.Course",
        "Diet": "samaan.nutrition.choices.Diet",
        "IngredientStatus": "samaan.nutrition.choices.StockStatus",
        "KitchenMeasure": "samaan.nutrition.choices.KitchenMeasure",
        "Category": "samaan.catalog.choices.Category",
        "ImageCollection": "samaan.catalog.choices.ImageCollection",
        "Unit": "samaan.catalog.choices.Unit",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "samaan.core.openapi.camelize_query_parameters",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}

# Sign-in and bill extraction

GOOGLE_CLIENT_IDS: list[str] = env.list("GOOGLE_CLIENT_IDS", cast=str.strip, default=[])
ID_TOKEN_VERIFIER = "samaan.accounts.google.verify_google_id_token"
BILL_EXTRACTOR = "samaan.bills.extractor.extract_bill"
BILL_OCR_THREAD_COUNT: int = env.int("BILL_OCR_THREAD_COUNT", default=2)
# ONNX Runtime sends usage events to Microsoft unless this is set before it initializes.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

# Catalog

PHOTO_DIRECTORY = Path(env.str("PHOTO_DIRECTORY", default=str(BASE_DIR / "media" / "photos")))
# Receives the image keys whose URL an import changed. The catalog cannot import the pantry app.
PRODUCT_IMAGE_CHANGE_HANDLER = "samaan.pantry.services.images.restamp_items_with_images"

# Background jobs

CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    # Monday 09:00 falls on a quarter hour of UTC in every time zone.
    "enqueue-weekly-refreshes": {
        "task": "samaan.pantry.tasks.enqueue_weekly_refreshes",
        "schedule": crontab(minute="*/15"),
    },
    "enqueue-due-recurring-expenses": {
        "task": "samaan.expenses.tasks.enqueue_due_recurring_expenses",
        "schedule": crontab(minute=30),
    },
    "prune-expired-tokens": {
        "task": "samaan.accounts.tasks.prune_expired_tokens",
        "schedule": crontab(hour=22, minute=0),
    },
}
