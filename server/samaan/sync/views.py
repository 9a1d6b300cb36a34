from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.core.validation import validate_body, validate_query
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership
from samaan.sync.selectors import check_replica, get_changes
from samaan.sync.serializers import (
    SyncBatchResultSerializer,
    SyncBatchSerializer,
    SyncChangesSerializer,
    SyncQuerySerializer,
)
from samaan.sync.services import apply_operations, find_recorded_results


class SyncView(APIView):
    @extend_schema(
        operation_id="getChanges", parameters=[SyncQuerySerializer], responses=SyncChangesSerializer
    )
    def get(self, request: Request) -> Response:
        household = get_membership(request).household
        query = validate_query(SyncQuerySerializer, request)
        check_replica(household, query["since"], query.get("household_id"))
        return Response(get_changes(household, query["since"]))

    @extend_schema(
        operation_id="applyOperations",
        request=SyncBatchSerializer,
        responses=SyncBatchResultSerializer,
    )
    def post(self, request: Request) -> Response:
        # Read before the household's lock, so that waiting for it does not postdate the batch.
        received_at = timezone.now()
        actor = get_membership(request)
        batch = validate_body(SyncBatchSerializer, request)
        household, operations = actor.household, batch["operations"]
        check_replica(household, batch["since"], batch.get("household_id"))
        results = find_recorded_results(actor, operations)
        if results is None:
            with begin_change(household.id) as change:
                results = apply_operations(
                    change, actor, operations, sent_at=batch["sent_at"], received_at=received_at
                )
            household = change.household
        else:
            # The first delivery can have committed after this request read the cursor.
            household.refresh_from_db()
        return Response({"results": results, "changes": get_changes(household, batch["since"])})
