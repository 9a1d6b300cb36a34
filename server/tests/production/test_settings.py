import runpy
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config import celery_app

pytestmark = pytest.mark.usefixtures("production_environment")


def test_default_settings_pass_the_deployment_checks(monkeypatch):
    monkeypatch.delenv("DJANGO_SETTINGS_MODULE")
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = subprocess.run(command, cwd=settings.BASE_DIR, capture_output=True, text=True)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "variable_name", ["SECRET_KEY", "ALLOWED_HOSTS", "GOOGLE_CLIENT_IDS", "DATABASE_URL"]
)
def test_settings_refuse_an_empty_variable(monkeypatch, variable_name):
    monkeypatch.setenv(variable_name, "")

    with pytest.raises(ImproperlyConfigured, match=variable_name):
        runpy.run_module("config.settings.production")


def test_every_scheduled_task_is_registered():
    celery_app.loader.import_default_modules()

    scheduled_tasks = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_tasks <= set(celery_app.tasks)
