from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import Throttled
from rest_framework.generics import get_object_or_404
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.accounts.authentication import get_user
from samaan.core.validation import validate_body
from samaan.households.errors import InvalidInviteError
from samaan.households.models import Household
from samaan.households.serializers import (
    CreateHouseholdSerializer,
    HouseholdSerializer,
    JoinHouseholdSerializer,
)
from samaan.households.services.setup import create_household, join_household
from samaan.households.throttles import FailedInviteThrottle


class HouseholdListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="createHousehold",
        request=CreateHouseholdSerializer,
        responses={201: HouseholdSerializer},
    )
    def post(self, request: Request) -> Response:
        data = validate_body(CreateHouseholdSerializer, request)
        household = create_household(get_user(request), **data)
        return Response(HouseholdSerializer(household).data, status=status.HTTP_201_CREATED)


class JoinHouseholdView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="joinHousehold", request=JoinHouseholdSerializer, responses=HouseholdSerializer
    )
    def post(self, request: Request) -> Response:
        throttle = FailedInviteThrottle()
        if not throttle.allow_request(request, self):
            raise Throttled(throttle.wait())
        data = validate_body(JoinHouseholdSerializer, request)
        try:
            household = join_household(get_user(request), **data)
        except InvalidInviteError:
            throttle.record_failure()
            raise
        return Response(HouseholdSerializer(household).data)


class CurrentHouseholdView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getCurrentHousehold", responses=HouseholdSerializer)
    def get(self, request: Request) -> Response:
        household = get_object_or_404(Household, memberships__user=get_user(request))
        return Response(HouseholdSerializer(household).data)
