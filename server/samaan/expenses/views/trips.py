from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.core.serialization import serialize_object, serialize_objects
from samaan.core.validation import validate_body
from samaan.expenses.selectors.trips import list_trip_summaries
from samaan.expenses.serializers.trips import (
    CreateTripSerializer,
    TripSerializer,
    TripSummarySerializer,
    UpdateTripSerializer,
)
from samaan.expenses.services.trips import create_trip, delete_trip, update_trip
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership


class TripListView(APIView):
    @extend_schema(
        operation_id="createTrip", request=CreateTripSerializer, responses={201: TripSerializer}
    )
    def post(self, request: Request) -> Response:
        data = validate_body(CreateTripSerializer, request)
        with begin_change(get_membership(request).household_id) as change:
            trip = create_trip(change, **data)
        return Response(serialize_object(TripSerializer, trip), status=status.HTTP_201_CREATED)


class TripDetailView(APIView):
    @extend_schema(
        operation_id="updateTrip", request=UpdateTripSerializer, responses=TripSerializer
    )
    def put(self, request: Request, id: UUID) -> Response:
        data = validate_body(UpdateTripSerializer, request)
        with begin_change(get_membership(request).household_id) as change:
            trip = update_trip(change, id, **data)
        return Response(serialize_object(TripSerializer, trip))

    @extend_schema(operation_id="deleteTrip", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        with begin_change(get_membership(request).household_id) as change:
            delete_trip(change, id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TripSummaryListView(APIView):
    @extend_schema(operation_id="listTripSummaries", responses=TripSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        summaries = list_trip_summaries(get_membership(request))
        return Response(serialize_objects(TripSummarySerializer, summaries))
