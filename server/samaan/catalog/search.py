"""As-you-type product search: curated products first, then imported ones."""

from django.contrib.postgres.search import SearchQuery
from django.db.models.functions import Length

from samaan.catalog.index import get_catalog_index
from samaan.catalog.matching.tokens import normalize_name
from samaan.catalog.models import SEARCH_VECTOR, CatalogProduct

# A shorter prefix selects thousands of imported rows and says little about which is meant.
MIN_IMPORTED_QUERY_LENGTH = 3


def search_imported_products(text: str, limit: int) -> list[CatalogProduct]:
    tokens = normalize_name(text).split()
    if max(map(len, tokens), default=0) < MIN_IMPORTED_QUERY_LENGTH:
        return []
    # Tokens contain only letters, marks and digits, so none can be a tsquery operator.
    prefix_query = " & ".join(f"{token}:*" for token in tokens)
    return list(
        CatalogProduct.objects.alias(vector=SEARCH_VECTOR)
        .filter(
            is_curated=False, vector=SearchQuery(prefix_query, config="simple", search_type="raw")
        )
        .annotate(text_length=Length("search_text"))
        .order_by("text_length", "search_text", "slug")
        .distinct("text_length", "search_text")
        .prefetch_related("barcodes")[:limit]
    )


def search_products(text: str, limit: int) -> list[CatalogProduct]:
    index = get_catalog_index()
    products = [index.product_by_id[match.key] for match in index.matcher.search(text, limit)]
    if len(products) < limit:
        products += search_imported_products(text, limit - len(products))
    return products
