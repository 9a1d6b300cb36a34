from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector
from django.db import models

from samaan.catalog.choices import Category, Unit
from samaan.catalog.units import PackSize

MAX_NAME_LENGTH = 80
SEARCH_VECTOR = SearchVector("search_text", config="simple")


class CatalogProduct(models.Model):
    id = models.UUIDField(primary_key=True)
    slug = models.CharField(max_length=80, unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    brand = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    category = models.CharField(max_length=16, choices=Category)
    default_unit = models.CharField(max_length=2, choices=Unit)
    image_key = models.CharField(max_length=80)
    # The chain has at most two links: India Gate Basmati Rice, Basmati Rice, Rice.
    generic_product = models.ForeignKey(
        "self", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    piece_weight_grams = models.DecimalField(max_digits=8, decimal_places=3, null=True)
    aliases = ArrayField(models.TextField(), default=list)
    # Curated products are matched in memory. The others are found through search_text.
    is_curated = models.BooleanField(default=True)
    search_text = models.TextField(blank=True)

    class Meta:
        indexes = [
            GinIndex(
                SEARCH_VECTOR,
                name="imported_product_search",
                condition=models.Q(is_curated=False),
                fastupdate=False,
            )
        ]


class ProductBarcode(models.Model):
    code = models.CharField(primary_key=True, max_length=14)
    product = models.ForeignKey(CatalogProduct, on_delete=models.CASCADE, related_name="barcodes")
    pack_quantity = models.DecimalField(max_digits=8, decimal_places=3, null=True)
    pack_unit = models.CharField(max_length=2, choices=Unit, blank=True)

    class Meta:
        ordering = ["code"]

    @property
    def pack_size(self) -> PackSize | None:
        return PackSize(self.pack_quantity, self.pack_unit) if self.pack_quantity else None


class CatalogRevision(models.Model):
    """One row: the digest of the loaded products. It keys each process's in-memory index."""

    digest = models.CharField(primary_key=True, max_length=64)
    # Empty until a dataset has been completely imported against this revision.
    dataset_digest = models.CharField(max_length=64, blank=True)
