from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.core.validation import validate_body
from samaan.expenses.selectors.guests import select_mergeable_guests
from samaan.expenses.serializers.guests import GuestSerializer, MergeGuestSerializer
from samaan.expenses.services.guests import merge_guest
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership


class GuestListView(APIView):
    @extend_schema(operation_id="listGuests", responses=GuestSerializer(many=True))
    def get(self, request: Request) -> Response:
        guests = select_mergeable_guests(get_membership(request).household_id)
        return Response(GuestSerializer(guests, many=True).data)


class MergeGuestView(APIView):
    @extend_schema(operation_id="mergeGuest", request=MergeGuestSerializer, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Move the guest's records, trips and balances to a member. This cannot be undone."""
        actor = get_membership(request)
        data = validate_body(MergeGuestSerializer, request)
        with begin_change(actor.household_id) as change:
            merge_guest(change, actor, id, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)
