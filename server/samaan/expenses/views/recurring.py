from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.core.serialization import serialize_object
from samaan.core.validation import validate_body
from samaan.expenses.selectors.recurring import get_recurring_overview
from samaan.expenses.serializers.recurring import (
    CreateRecurringExpenseSerializer,
    RecurringExpenseSerializer,
    RecurringOverviewSerializer,
    UpdateRecurringExpenseSerializer,
)
from samaan.expenses.services.recurring import (
    create_recurring_expense,
    delete_recurring_expense,
    update_recurring_expense,
)
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership


class RecurringExpenseListView(APIView):
    @extend_schema(operation_id="listRecurringExpenses", responses=RecurringOverviewSerializer)
    def get(self, request: Request) -> Response:
        overview = get_recurring_overview(get_membership(request))
        return Response(serialize_object(RecurringOverviewSerializer, overview))

    @extend_schema(
        operation_id="createRecurringExpense",
        request=CreateRecurringExpenseSerializer,
        responses={201: RecurringExpenseSerializer},
    )
    def post(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(CreateRecurringExpenseSerializer, request)
        with begin_change(actor.household_id) as change:
            recurring = create_recurring_expense(change, actor, **data)
        return Response(
            serialize_object(RecurringExpenseSerializer, recurring), status=status.HTTP_201_CREATED
        )


class RecurringExpenseDetailView(APIView):
    @extend_schema(
        operation_id="updateRecurringExpense",
        request=UpdateRecurringExpenseSerializer,
        responses=RecurringExpenseSerializer,
    )
    def put(self, request: Request, id: UUID) -> Response:
        data = validate_body(UpdateRecurringExpenseSerializer, request)
        with begin_change(get_membership(request).household_id) as change:
            recurring = update_recurring_expense(change, id, **data)
        return Response(serialize_object(RecurringExpenseSerializer, recurring))

    @extend_schema(operation_id="deleteRecurringExpense", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        actor = get_membership(request)
        with begin_change(actor.household_id) as change:
            delete_recurring_expense(change, actor, id)
        return Response(status=status.HTTP_204_NO_CONTENT)
