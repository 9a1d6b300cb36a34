"""The static stand-in for recipe search, enabled by DEV_RECIPE_SEARCH=fixture."""

from collections.abc import Callable
from pathlib import Path

from django.http import HttpRequest, HttpResponse

FIXTURE_PATH = Path(__file__).parents[2] / "fixtures" / "recipes.json"

RequestHandler = Callable[[HttpRequest], HttpResponse]


def create_fixture_middleware(get_response: RequestHandler) -> RequestHandler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path == "/recipes":
            return HttpResponse(FIXTURE_PATH.read_bytes(), content_type="application/json")
        return get_response(request)

    return handle_request
