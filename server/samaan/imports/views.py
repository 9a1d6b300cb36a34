from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.core.serialization import serialize_object
from samaan.core.validation import validate_body
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership
from samaan.imports.selectors import build_import_preview
from samaan.imports.serializers import (
    ImportPreviewSerializer,
    ImportResultSerializer,
    SplitwiseFileSerializer,
    SplitwiseImportSerializer,
)
from samaan.imports.services.splitwise import import_splitwise_export
from samaan.imports.splitwise.parser import parse_export


class SplitwisePreviewView(APIView):
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        operation_id="previewSplitwiseImport",
        request=SplitwiseFileSerializer,
        responses=ImportPreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_body(SplitwiseFileSerializer, request)
        export = parse_export(data["file"].read())
        preview = build_import_preview(get_membership(request).household_id, export)
        return Response(serialize_object(ImportPreviewSerializer, preview))


class SplitwiseImportView(APIView):
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(
        operation_id="importSplitwiseFile",
        request=SplitwiseImportSerializer,
        responses=ImportResultSerializer,
    )
    def post(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(SplitwiseImportSerializer, request)
        export = parse_export(data.pop("file").read())
        with begin_change(actor.household_id) as change:
            result = import_splitwise_export(change, actor, export, **data)
        return Response(serialize_object(ImportResultSerializer, result))
