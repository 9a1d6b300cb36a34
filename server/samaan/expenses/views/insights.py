from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.core.serialization import serialize_object, serialize_objects
from samaan.core.validation import validate_query
from samaan.expenses.choices import InsightsScope
from samaan.expenses.selectors.insights import get_insights
from samaan.expenses.selectors.prices import list_item_prices
from samaan.expenses.serializers.insights import (
    InsightsQuerySerializer,
    InsightsSerializer,
    ItemPriceSerializer,
)
from samaan.households.permissions import get_membership
from samaan.pantry.models import PantryItem


class InsightsView(APIView):
    @extend_schema(
        operation_id="getInsights",
        parameters=[InsightsQuerySerializer],
        responses=InsightsSerializer,
    )
    def get(self, request: Request) -> Response:
        viewer = get_membership(request)
        query = validate_query(InsightsQuerySerializer, request)
        month = query.get("month") or viewer.household.get_local_date().replace(day=1)
        participant_id = viewer.participant_id if query["scope"] == InsightsScope.MY_SHARE else None
        insights = get_insights(viewer.household_id, month, participant_id)
        return Response(serialize_object(InsightsSerializer, insights))


class ItemPriceListView(APIView):
    @extend_schema(operation_id="listItemPrices", responses=ItemPriceSerializer(many=True))
    def get(self, request: Request, item_id: UUID) -> Response:
        """The item's 24 latest prices, newest first."""
        household_id = get_membership(request).household_id
        item = get_object_or_404(PantryItem, household_id=household_id, id=item_id)
        return Response(serialize_objects(ItemPriceSerializer, list_item_prices(item)))
