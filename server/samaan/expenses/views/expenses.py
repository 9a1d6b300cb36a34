from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.core.pagination import get_page
from samaan.core.serialization import serialize_object
from samaan.core.validation import validate_body, validate_query
from samaan.expenses.models import Expense
from samaan.expenses.selectors.expenses import (
    get_expense,
    get_expense_totals,
    select_deleted_expenses,
    select_expense_rows,
    select_expenses,
)
from samaan.expenses.selectors.ledgers import get_ledger
from samaan.expenses.serializers.expense_responses import ExpensePageSerializer, ExpenseSerializer
from samaan.expenses.serializers.expenses import (
    CreateExpenseSerializer,
    ExpenseListQuerySerializer,
    UpdateExpenseSerializer,
)
from samaan.expenses.serializers.fields import LedgerPageQuerySerializer
from samaan.expenses.services.expense_edits import delete_expense, restore_expense, update_expense
from samaan.expenses.services.expenses import create_expense
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership


def build_page_response(
    request: Request, expenses: QuerySet[Expense], page_number: int
) -> Response:
    # The rows already have the shape of ExpenseRowSerializer, so they skip its cost.
    rows = select_expense_rows(expenses, get_membership(request).participant_id)
    return Response(get_page(request, rows, page_number) | get_expense_totals(expenses))


class ExpenseListView(APIView):
    @extend_schema(
        operation_id="listExpenses",
        parameters=[ExpenseListQuerySerializer],
        responses=ExpensePageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_query(ExpenseListQuerySerializer, request)
        ledger = get_ledger(get_membership(request).household_id, query.get("trip_id"))
        expenses = select_expenses(
            ledger.row_filter, month=query.get("month"), search_query=query.get("q", "")
        )
        return build_page_response(request, expenses, query["page"])

    @extend_schema(
        operation_id="createExpense",
        request=CreateExpenseSerializer,
        responses={201: ExpenseSerializer},
    )
    def post(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(CreateExpenseSerializer, request)
        with begin_change(actor.household_id) as change:
            expense = create_expense(change, actor, **data)
        return Response(
            serialize_object(ExpenseSerializer, expense), status=status.HTTP_201_CREATED
        )


class DeletedExpenseListView(APIView):
    @extend_schema(
        operation_id="listDeletedExpenses",
        parameters=[LedgerPageQuerySerializer],
        responses=ExpensePageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_query(LedgerPageQuerySerializer, request)
        ledger = get_ledger(get_membership(request).household_id, query.get("trip_id"))
        return build_page_response(request, select_deleted_expenses(ledger), query["page"])


class ExpenseDetailView(APIView):
    @extend_schema(operation_id="getExpense", responses=ExpenseSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        expense = get_expense(get_membership(request).household_id, id)
        return Response(serialize_object(ExpenseSerializer, expense))

    @extend_schema(
        operation_id="updateExpense", request=UpdateExpenseSerializer, responses=ExpenseSerializer
    )
    def put(self, request: Request, id: UUID) -> Response:
        actor = get_membership(request)
        data = validate_body(UpdateExpenseSerializer, request)
        with begin_change(actor.household_id) as change:
            expense = update_expense(change, actor, id, **data)
            # Read under the lock, so that the shares belong to this version of the expense.
            return Response(serialize_object(ExpenseSerializer, expense))

    @extend_schema(operation_id="deleteExpense", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        actor = get_membership(request)
        with begin_change(actor.household_id) as change:
            delete_expense(change, actor, id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RestoreExpenseView(APIView):
    @extend_schema(operation_id="restoreExpense", request=None, responses=ExpenseSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        actor = get_membership(request)
        with begin_change(actor.household_id) as change:
            expense = restore_expense(change, actor, id)
        return Response(serialize_object(ExpenseSerializer, expense))
