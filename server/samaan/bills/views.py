from dataclasses import asdict

from django.conf import settings
from django.db import connection
from django.utils.module_loading import import_string
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from samaan.bills.contracts import BillExtractor, BillSource
from samaan.bills.errors import UnreadableBillError
from samaan.bills.serializers import (
    BillErrorBodySerializer,
    ExtractBillSerializer,
    ExtractedBillSerializer,
)
from samaan.core.parsers import CamelCaseJSONParser
from samaan.core.serializers import ErrorBodySerializer
from samaan.core.validation import validate_body
from samaan.households.permissions import get_membership
from samaan.pantry.selectors.matching import match_bill_lines


def read_source(request: Request) -> BillSource:
    data = validate_body(ExtractBillSerializer, request)
    return BillSource(
        page_images=tuple(page.read() for page in data.get("pages", [])),
        is_continuous=data["is_continuous"],
        pdf=data["pdf_file"].read() if "pdf_file" in data else None,
        text=data.get("text", ""),
    )


def release_database_connection() -> None:
    """Return the connection to the pool, which waiting scans would otherwise exhaust."""
    if not connection.in_atomic_block:
        connection.close()


class ExtractBillView(APIView):
    parser_classes = [CamelCaseMultiPartParser, CamelCaseJSONParser]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "bill_extraction"

    @extend_schema(
        operation_id="extractBill",
        request={"multipart/form-data": ExtractBillSerializer},
        responses={
            200: ExtractedBillSerializer,
            422: BillErrorBodySerializer,
            503: ErrorBodySerializer,
        },
    )
    def post(self, request: Request) -> Response:
        household = get_membership(request).household
        source = read_source(request)
        extract_bill: BillExtractor = import_string(settings.BILL_EXTRACTOR)
        release_database_connection()
        bill = extract_bill(source, household.get_local_date())

        matches = match_bill_lines(household, [line.name for line in bill.lines])
        lines = [
            asdict(match) | asdict(line) for match, line in zip(matches, bill.lines, strict=True)
        ]
        return Response(ExtractedBillSerializer(asdict(bill) | {"lines": lines}).data)

    def handle_exception(self, exc: Exception) -> Response:
        response = super().handle_exception(exc)
        if isinstance(exc, UnreadableBillError):
            response.data["reason"] = exc.reason
        return response
