from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.core.pagination import get_page
from samaan.core.serialization import serialize_object
from samaan.core.validation import validate_body, validate_query
from samaan.expenses.selectors.balances import get_balances, get_payment_plan, select_settlements
from samaan.expenses.selectors.ledgers import get_ledger
from samaan.expenses.serializers.fields import LedgerPageQuerySerializer, LedgerQuerySerializer
from samaan.expenses.serializers.settlements import (
    CreateSettlementSerializer,
    LedgerBalancesSerializer,
    SettlementPageSerializer,
    SettlementSerializer,
)
from samaan.expenses.services.settlements import create_settlement, undo_settlement
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership


class BalancesView(APIView):
    @extend_schema(
        operation_id="getBalances",
        parameters=[LedgerQuerySerializer],
        responses=LedgerBalancesSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_query(LedgerQuerySerializer, request)
        ledger = get_ledger(get_membership(request).household_id, query.get("trip_id"))
        balances = get_balances(ledger)
        body = {
            "balances": [
                {"participant_id": participant_id, "amount_paise": amount_paise}
                for participant_id, amount_paise in balances.items()
            ],
            "payments": get_payment_plan(ledger, balances),
        }
        return Response(serialize_object(LedgerBalancesSerializer, body))


class SettlementListView(APIView):
    @extend_schema(
        operation_id="listSettlements",
        parameters=[LedgerPageQuerySerializer],
        responses=SettlementPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_query(LedgerPageQuerySerializer, request)
        ledger = get_ledger(get_membership(request).household_id, query.get("trip_id"))
        page = get_page(request, select_settlements(ledger), query["page"])
        return Response(serialize_object(SettlementPageSerializer, page))

    @extend_schema(
        operation_id="createSettlement",
        request=CreateSettlementSerializer,
        responses={201: SettlementSerializer},
    )
    def post(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(CreateSettlementSerializer, request)
        with begin_change(actor.household_id) as change:
            settlement = create_settlement(change, actor, **data)
        return Response(
            serialize_object(SettlementSerializer, settlement), status=status.HTTP_201_CREATED
        )


class SettlementDetailView(APIView):
    @extend_schema(operation_id="undoSettlement", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        actor = get_membership(request)
        with begin_change(actor.household_id) as change:
            undo_settlement(change, actor, id)
        return Response(status=status.HTTP_204_NO_CONTENT)
