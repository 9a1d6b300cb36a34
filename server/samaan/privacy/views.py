from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from samaan.accounts.authentication import get_user
from samaan.accounts.serializers import UpdateUserSerializer, UserSerializer
from samaan.core.serialization import serialize_object
from samaan.core.validation import validate_body, validate_query
from samaan.households.serializers import LeaveHouseholdSerializer
from samaan.privacy.selectors import build_data_export
from samaan.privacy.serializers import DataExportSerializer
from samaan.privacy.services import delete_user, update_user


class CurrentUserView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getCurrentUser", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_object(UserSerializer, get_user(request)))

    @extend_schema(
        operation_id="updateCurrentUser", request=UpdateUserSerializer, responses=UserSerializer
    )
    def patch(self, request: Request) -> Response:
        user = update_user(get_user(request), **validate_body(UpdateUserSerializer, request))
        return Response(serialize_object(UserSerializer, user))

    @extend_schema(
        operation_id="deleteCurrentUser",
        parameters=[LeaveHouseholdSerializer],
        responses={204: None},
    )
    def delete(self, request: Request) -> Response:
        delete_user(get_user(request), **validate_query(LeaveHouseholdSerializer, request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DataExportView(APIView):
    permission_classes = [IsAuthenticated]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "data_export"

    @extend_schema(operation_id="exportUserData", responses=DataExportSerializer)
    def get(self, request: Request) -> Response:
        return Response(
            serialize_object(DataExportSerializer, build_data_export(get_user(request)))
        )
