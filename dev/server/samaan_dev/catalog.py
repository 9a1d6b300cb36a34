"""The static stand-in for barcode look-up and product search, enabled by DEV_CATALOG=fixture."""

import json
from pathlib import Path
from typing import Any

from django.http import Http404, HttpRequest, JsonResponse
from django.utils.deprecation import MiddlewareMixin

FIXTURE_PATH = Path(__file__).parents[2] / "fixtures" / "catalog.json"


def read_fixture_products() -> list[dict[str, Any]]:
    return list(json.loads(FIXTURE_PATH.read_bytes()))


def find_fixture_product(barcode: str) -> dict[str, Any]:
    for product in read_fixture_products():
        if product["barcode"] == barcode:
            return product
    raise Http404


def search_fixture_products(text: str) -> list[dict[str, Any]]:
    products = read_fixture_products()
    return [product for product in products if text.casefold() in product["name"].casefold()]


class CatalogFixtureMiddleware(MiddlewareMixin):
    def process_request(self, request: HttpRequest) -> JsonResponse | None:
        if request.path == "/catalog":
            return JsonResponse(find_fixture_product(request.GET.get("barcode", "")))
        if request.path == "/catalog/search":
            return JsonResponse(search_fixture_products(request.GET.get("q", "")), safe=False)
        return None
