from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import get_object_or_404
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.accounts.authentication import get_user
from samaan.core.serialization import serialize_object
from samaan.core.throttles import enforce_throttle
from samaan.core.validation import validate_body
from samaan.households.changes import begin_change
from samaan.households.errors import InvalidInviteError
from samaan.households.models import Household
from samaan.households.permissions import get_membership
from samaan.households.serializers import (
    CreateHouseholdSerializer,
    HouseholdSerializer,
    JoinHouseholdSerializer,
    LeaveHouseholdSerializer,
    TransferOwnershipSerializer,
    UpdateHouseholdSerializer,
)
from samaan.households.services.members import leave_household, remove_member, transfer_ownership
from samaan.households.services.settings import regenerate_invite, update_household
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
        return Response(
            serialize_object(HouseholdSerializer, household), status=status.HTTP_201_CREATED
        )


class JoinHouseholdView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="joinHousehold", request=JoinHouseholdSerializer, responses=HouseholdSerializer
    )
    def post(self, request: Request) -> Response:
        throttle = FailedInviteThrottle()
        enforce_throttle(throttle, self)
        data = validate_body(JoinHouseholdSerializer, request)
        try:
            household = join_household(get_user(request), **data)
        except InvalidInviteError:
            throttle.record_failure()
            raise
        return Response(serialize_object(HouseholdSerializer, household))


class CurrentHouseholdView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getCurrentHousehold", responses=HouseholdSerializer)
    def get(self, request: Request) -> Response:
        household = get_object_or_404(Household, memberships__user=get_user(request))
        return Response(serialize_object(HouseholdSerializer, household))

    @extend_schema(
        operation_id="updateHousehold",
        request=UpdateHouseholdSerializer,
        responses=HouseholdSerializer,
    )
    def patch(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(UpdateHouseholdSerializer, request)
        with begin_change(actor.household_id) as change:
            update_household(change, actor, **data)
        return Response(serialize_object(HouseholdSerializer, change.household))


class InviteView(APIView):
    @extend_schema(operation_id="regenerateInvite", request=None, responses=HouseholdSerializer)
    def post(self, request: Request) -> Response:
        actor = get_membership(request)
        with begin_change(actor.household_id) as change:
            regenerate_invite(change, actor)
        return Response(serialize_object(HouseholdSerializer, change.household))


class OwnerView(APIView):
    @extend_schema(
        operation_id="transferOwnership",
        request=TransferOwnershipSerializer,
        responses=HouseholdSerializer,
    )
    def put(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(TransferOwnershipSerializer, request)
        with begin_change(actor.household_id) as change:
            transfer_ownership(change, actor, **data)
        return Response(serialize_object(HouseholdSerializer, change.household))


class MemberView(APIView):
    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        actor = get_membership(request)
        with begin_change(actor.household_id) as change:
            remove_member(change, actor, user_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LeaveHouseholdView(APIView):
    @extend_schema(
        operation_id="leaveHousehold", request=LeaveHouseholdSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        actor = get_membership(request)
        data = validate_body(LeaveHouseholdSerializer, request)
        with begin_change(actor.household_id) as change:
            leave_household(change, actor, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)
