"""Applies a batch of queued operations, each at most once."""

import json
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from typing import Any

from django.db import transaction
from rest_framework.exceptions import APIException, ValidationError

from samaan.core.exception_handler import build_error_body
from samaan.core.validation import validate_data
from samaan.households.changes import HouseholdChange
from samaan.households.models import Membership
from samaan.sync.clock import OperationTime, translate_time
from samaan.sync.models import OperationRecord, OperationStatus
from samaan.sync.operations import HANDLER_BY_OPERATION_TYPE
from samaan.sync.serializers import OperationSerializer

OPERATION_ID_FIELD = OperationSerializer().fields["id"]


def get_operation_id(operation: Any) -> str:
    """Return the id of an unvalidated `operation`, or an empty string if it has no usable id."""
    try:
        return str(OPERATION_ID_FIELD.run_validation(operation["id"]))
    except (KeyError, TypeError, ValidationError):
        return ""


def get_last_operation_time(actor: Membership) -> OperationTime | None:
    records = OperationRecord.objects.filter(participant_id=actor.participant_id, error_json="")
    times = records.order_by("id").values_list("client_time", "server_time").last()
    client_time, server_time = times or (None, None)
    return OperationTime(client_time, server_time) if client_time and server_time else None


def build_result(record: OperationRecord) -> dict[str, Any]:
    if not record.error_json:
        return {"id": record.operation_id, "status": OperationStatus.APPLIED}
    error = json.loads(record.error_json)
    return {"id": record.operation_id, "status": OperationStatus.REJECTED, "error": error}


def get_records_by_id(actor: Membership, operation_ids: list[str]) -> dict[str, OperationRecord]:
    records = OperationRecord.objects.filter(
        household_id=actor.household_id, operation_id__in=operation_ids
    )
    return {record.operation_id: record for record in records}


def find_recorded_results(
    actor: Membership, operations: Sequence[Any]
) -> list[dict[str, Any]] | None:
    """Return the results of a batch that has nothing new and so needs no change, or else None."""
    operation_ids = [get_operation_id(operation) for operation in operations]
    record_by_id = get_records_by_id(actor, operation_ids)
    if record_by_id.keys() != set(operation_ids):
        return None
    return [build_result(record_by_id[operation_id]) for operation_id in operation_ids]


class OperationDispatcher:
    """Runs one member's operations in order, each in its own savepoint."""

    def __init__(
        self, change: HouseholdChange, actor: Membership, sent_at: datetime, received_at: datetime
    ) -> None:
        self.change = change
        self.actor = actor
        self.sent_at = sent_at
        self.received_at = received_at
        self.previous_time = get_last_operation_time(actor)

    def apply_operation(self, unvalidated_operation: Any) -> OperationTime:
        operation = validate_data(OperationSerializer, unvalidated_operation)
        handler = HANDLER_BY_OPERATION_TYPE[operation["type"]]
        payload = validate_data(handler.payload_serializer, operation["payload"])
        time = translate_time(
            operation["occurred_at"],
            sent_at=self.sent_at,
            received_at=self.received_at,
            previous=self.previous_time,
        )
        with transaction.atomic():
            change = replace(self.change, occurred_at=time.server_time)
            handler.service(change, self.actor, **payload)
        self.previous_time = time
        return time

    def dispatch_operation(self, operation_id: str, operation: Any) -> OperationRecord:
        record = OperationRecord(
            household=self.change.household,
            participant_id=self.actor.participant_id,
            operation_id=operation_id,
        )
        try:
            time = self.apply_operation(operation)
        except APIException as error:
            record.error_json = json.dumps(build_error_body(error))
        else:
            record.client_time, record.server_time = time.client_time, time.server_time
        return record


def apply_operations(
    change: HouseholdChange,
    actor: Membership,
    operations: Sequence[Any],
    *,
    sent_at: datetime,
    received_at: datetime,
) -> list[dict[str, Any]]:
    """Return one result per operation. A repeated id gets the result of its first delivery."""
    operation_ids = [get_operation_id(operation) for operation in operations]
    record_by_id = get_records_by_id(actor, operation_ids)
    dispatcher = OperationDispatcher(change, actor, sent_at, received_at)
    for operation_id, operation in zip(operation_ids, operations, strict=True):
        if operation_id not in record_by_id:
            record_by_id[operation_id] = dispatcher.dispatch_operation(operation_id, operation)
    OperationRecord.objects.bulk_create(
        record for record in record_by_id.values() if record.pk is None and record.operation_id
    )
    return [build_result(record_by_id[operation_id]) for operation_id in operation_ids]
