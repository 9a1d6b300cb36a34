"""The in-memory index of curated products, rebuilt when the loaded catalog changes."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from samaan.catalog.matching.matcher import Candidate, Matcher
from samaan.catalog.models import CatalogProduct, CatalogRevision


@dataclass(frozen=True, slots=True)
class CatalogIndex:
    """Requests share the instances in `product_by_id`, so they are read-only."""

    product_by_id: dict[UUID, CatalogProduct]
    matcher: Matcher[UUID]


@lru_cache(maxsize=2)
def build_catalog_index(revision_digest: str | None) -> CatalogIndex:
    """`revision_digest` is only a cache key."""
    # The matcher breaks ties by candidate order: generic products, varieties, then brands.
    # Within each, the alias count approximates how commonly a product is bought.
    products = sorted(
        CatalogProduct.objects.filter(is_curated=True).prefetch_related("barcodes"),
        key=lambda product: (
            bool(product.brand),
            product.generic_product_id is not None,
            -len(product.aliases),
            product.slug,
        ),
    )
    matcher = Matcher(
        Candidate(
            product.id, (product.name, *product.aliases), product.brand, product.generic_product_id
        )
        for product in products
    )
    return CatalogIndex({product.id: product for product in products}, matcher)


def get_catalog_index() -> CatalogIndex:
    return build_catalog_index(CatalogRevision.objects.values_list("digest", flat=True).first())
