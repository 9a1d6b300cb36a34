from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.catalog.serializers import BarcodeQuerySerializer
from samaan.core.pagination import get_page
from samaan.core.serialization import serialize_object
from samaan.core.validation import validate_body, validate_query
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership
from samaan.pantry.selectors.history import select_item_history
from samaan.pantry.selectors.items import look_up_barcode
from samaan.pantry.selectors.replica import get_line_row
from samaan.pantry.serializers.cart import CreateCartLineSerializer
from samaan.pantry.serializers.items import BarcodeLookupSerializer
from samaan.pantry.serializers.replica import CartLineSerializer
from samaan.pantry.serializers.stock import (
    CreateStockEventSerializer,
    ItemHistoryPageSerializer,
    ItemHistoryQuerySerializer,
    StockEventSerializer,
)
from samaan.pantry.services.cart import create_cart_line
from samaan.pantry.services.stock import create_stock_event


class StockEventListView(APIView):
    @extend_schema(
        operation_id="listStockEvents",
        parameters=[ItemHistoryQuerySerializer],
        responses=ItemHistoryPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_query(ItemHistoryQuerySerializer, request)
        events = select_item_history(get_membership(request).household, query["item_id"])
        page = get_page(request, events, query["page"])
        return Response(serialize_object(ItemHistoryPageSerializer, page))

    @extend_schema(
        operation_id="createStockEvent",
        request=CreateStockEventSerializer,
        responses={201: StockEventSerializer},
    )
    def post(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(CreateStockEventSerializer, request)
        with begin_change(actor.household_id) as change:
            event = create_stock_event(change, actor, **data)
        return Response(
            serialize_object(StockEventSerializer, event), status=status.HTTP_201_CREATED
        )


class CartLineListView(APIView):
    @extend_schema(
        operation_id="createCartLine",
        request=CreateCartLineSerializer,
        responses={201: CartLineSerializer},
    )
    def post(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(CreateCartLineSerializer, request)
        with begin_change(actor.household_id) as change:
            line = create_cart_line(change, actor, **data)
        return Response(get_line_row(line), status=status.HTTP_201_CREATED)


class BarcodeLookupView(APIView):
    @extend_schema(
        operation_id="lookUpBarcode",
        parameters=[BarcodeQuerySerializer],
        responses=BarcodeLookupSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_query(BarcodeQuerySerializer, request)
        lookup = look_up_barcode(get_membership(request).household, query["barcode"])
        context = {"barcode": lookup.product_barcode}
        return Response(BarcodeLookupSerializer(lookup, context=context).data)
