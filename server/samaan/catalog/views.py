from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.catalog.search import search_products
from samaan.catalog.selectors import get_product_barcode, list_photos
from samaan.catalog.serializers import (
    BarcodeQuerySerializer,
    CatalogProductSerializer,
    PhotoCreditQuerySerializer,
    PhotoCreditSerializer,
    SearchQuerySerializer,
    serialize_barcode_product,
)
from samaan.core.serialization import serialize_objects
from samaan.core.validation import validate_query


class BarcodeLookupView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="getProductByBarcode",
        parameters=[BarcodeQuerySerializer],
        responses=CatalogProductSerializer,
    )
    def get(self, request: Request) -> Response:
        code = validate_query(BarcodeQuerySerializer, request)["barcode"]
        return Response(serialize_barcode_product(get_product_barcode(code)))


class ProductSearchView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="searchProducts",
        parameters=[SearchQuerySerializer],
        responses=CatalogProductSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(SearchQuerySerializer, request)
        products = search_products(query["q"], query["limit"])
        return Response(serialize_objects(CatalogProductSerializer, products))


class PhotoCreditListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="listPhotoCredits",
        parameters=[PhotoCreditQuerySerializer],
        responses=PhotoCreditSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        photos = list_photos(**validate_query(PhotoCreditQuerySerializer, request))
        return Response(serialize_objects(PhotoCreditSerializer, photos))
