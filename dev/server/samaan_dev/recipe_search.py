"""The static stand-in for recipe search, enabled by DEV_RECIPE_SEARCH=fixture."""

from pathlib import Path

from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin

FIXTURE_PATH = Path(__file__).parents[2] / "fixtures" / "recipes.json"


class RecipeFixtureMiddleware(MiddlewareMixin):
    def process_request(self, request: HttpRequest) -> HttpResponse | None:
        if request.path == "/recipes":
            return HttpResponse(FIXTURE_PATH.read_bytes(), content_type="application/json")
        return None
