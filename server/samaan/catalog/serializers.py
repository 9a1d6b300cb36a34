from dataclasses import asdict
from functools import cached_property
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from samaan.catalog.choices import Category, ImageCollection, Unit
from samaan.catalog.fields import BarcodeField, QuantityField
from samaan.catalog.images import get_photo, get_product_image_url
from samaan.catalog.models import CatalogProduct, ProductBarcode


class BarcodeQuerySerializer(serializers.Serializer[Any]):
    barcode = BarcodeField()


class SearchQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(max_length=200, allow_blank=True)
    limit = serializers.IntegerField(min_value=1, max_value=50, default=20)


class PhotoCreditQuerySerializer(serializers.Serializer[Any]):
    image_key = serializers.CharField(max_length=80, required=False)
    image_url = serializers.CharField(max_length=200, required=False)


class PackSizeSerializer(serializers.Serializer[Any]):
    quantity = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)


class PhotoCreditSerializer(serializers.Serializer[Any]):
    collection = serializers.ChoiceField(ImageCollection.choices)
    image_key = serializers.CharField()
    image_url = serializers.CharField()
    subject = serializers.CharField()
    author = serializers.CharField()
    license = serializers.CharField()
    source_url = serializers.CharField()


class CatalogProductSerializer(serializers.Serializer[Any]):
    """`barcode` and `packSize` describe the scanned pack, or else the product's first pack."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    brand = serializers.SerializerMethodField()
    category = serializers.ChoiceField(Category.choices)
    default_unit = serializers.ChoiceField(Unit.choices)
    barcode = serializers.SerializerMethodField()
    pack_size = serializers.SerializerMethodField()
    image_url = serializers.SerializerMethodField()
    image_credit = serializers.SerializerMethodField()
    is_curated = serializers.BooleanField()

    def select_barcode(self, product: CatalogProduct) -> ProductBarcode | None:
        return self.context.get("barcode") or next(iter(product.barcodes.all()), None)

    def get_brand(self, product: CatalogProduct) -> str | None:
        return product.brand or None

    def get_barcode(self, product: CatalogProduct) -> str | None:
        barcode = self.select_barcode(product)
        return barcode.code if barcode else None

    @extend_schema_field(PackSizeSerializer(allow_null=True))
    def get_pack_size(self, product: CatalogProduct) -> dict[str, Any] | None:
        barcode = self.select_barcode(product)
        return asdict(barcode.pack_size) if barcode and barcode.pack_size else None

    def get_image_url(self, product: CatalogProduct) -> str:
        return get_product_image_url(product.image_key)

    @extend_schema_field(PhotoCreditSerializer(allow_null=True))
    def get_image_credit(self, product: CatalogProduct) -> dict[str, Any] | None:
        photo = get_photo(ImageCollection.PRODUCTS, product.image_key)
        return self.credit_serializer.to_representation(photo) if photo else None

    @cached_property
    def credit_serializer(self) -> PhotoCreditSerializer:
        return PhotoCreditSerializer()


def serialize_barcode_product(barcode: ProductBarcode) -> dict[str, Any]:
    return CatalogProductSerializer(barcode.product, context={"barcode": barcode}).data
