from django.db.models import Q
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.views import APIView

from samaan.core.validation import validate_query
from samaan.expenses.csv_export import export_expenses_csv
from samaan.expenses.selectors.expenses import select_expenses
from samaan.expenses.selectors.ledgers import get_ledger
from samaan.expenses.serializers.expenses import ExpenseExportQuerySerializer
from samaan.households.permissions import get_membership


class ExpenseExportView(APIView):
    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[BaseRenderer, str]:
        # The renderer formats only errors, so `Accept: text/csv` must not get a 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="exportExpenses",
        parameters=[ExpenseExportQuerySerializer],
        responses={(200, "text/csv"): str},
    )
    def get(self, request: Request) -> HttpResponse:
        household_id = get_membership(request).household_id
        query = validate_query(ExpenseExportQuerySerializer, request)
        if "trip_id" in query:
            scope = get_ledger(household_id, query["trip_id"]).row_filter
        else:
            scope = Q(household_id=household_id)
        return HttpResponse(
            export_expenses_csv(household_id, select_expenses(scope, month=query.get("month"))),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="samaan-expenses.csv"'},
        )
