"""Serves images without authentication. The URL patterns restrict `relative_path`."""

from pathlib import Path

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import conditional_page, require_safe

from samaan.catalog.images import ILLUSTRATION_DIRECTORY

SECONDS_PER_DAY = 24 * 60 * 60


def create_image_response(path: Path) -> HttpResponse:
    # Under ASGI, Django buffers a FileResponse anyway and logs a warning for each.
    try:
        return HttpResponse(path.read_bytes(), content_type="image/webp")
    except FileNotFoundError as error:
        raise Http404 from error


@require_safe
@conditional_page
@cache_control(public=True, max_age=30 * SECONDS_PER_DAY)
def serve_illustration(request: HttpRequest, relative_path: str) -> HttpResponse:
    return create_image_response(ILLUSTRATION_DIRECTORY / relative_path)


@require_safe
@cache_control(public=True, max_age=365 * SECONDS_PER_DAY, immutable=True)
def serve_photo(request: HttpRequest, relative_path: str) -> HttpResponse:
    return create_image_response(settings.PHOTO_DIRECTORY / relative_path)
