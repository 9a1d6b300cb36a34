from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from samaan.core.serializers import ErrorBodySerializer
from samaan.expenses.serializers.trips import TripSerializer
from samaan.households.serializers import HouseholdSerializer, ParticipantSerializer
from samaan.pantry.serializers.replica import (
    CartLineSerializer,
    PantryItemSerializer,
    SuggestionSerializer,
)
from samaan.sync.models import MAX_OPERATION_ID_LENGTH, OperationStatus
from samaan.sync.operations import HANDLER_BY_OPERATION_TYPE

MAX_OPERATIONS_PER_REQUEST = 200


class OperationSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(max_length=MAX_OPERATION_ID_LENGTH)
    type = serializers.ChoiceField(list(HANDLER_BY_OPERATION_TYPE))
    occurred_at = serializers.DateTimeField()
    payload = serializers.DictField()


def build_typed_operation_serializer(operation_type: str) -> type[OperationSerializer]:
    class_name = f"{operation_type.title().replace('_', '')}OperationSerializer"
    fields = {
        "type": serializers.ChoiceField([operation_type]),
        "payload": HANDLER_BY_OPERATION_TYPE[operation_type].payload_serializer(),
    }
    return type(class_name, (OperationSerializer,), fields)


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="Operation",
        serializers={
            operation_type: build_typed_operation_serializer(operation_type)
            for operation_type in HANDLER_BY_OPERATION_TYPE
        },
        resource_type_field_name="type",
    )
)
class UnvalidatedOperationField(serializers.Field[Any, Any, Any, Any]):
    """Defers validation to the dispatcher, which rejects a malformed operation alone."""

    def run_validation(self, data: Any = None) -> Any:
        return data


class SyncQuerySerializer(serializers.Serializer[Any]):
    since = serializers.IntegerField(min_value=0, default=0)
    household_id = serializers.UUIDField(required=False)


class SyncBatchSerializer(SyncQuerySerializer):
    sent_at = serializers.DateTimeField()
    operations = serializers.ListField(
        child=UnvalidatedOperationField(), max_length=MAX_OPERATIONS_PER_REQUEST
    )


class SyncChangesSerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField()
    ledger_version = serializers.IntegerField()
    household = HouseholdSerializer()
    participants = ParticipantSerializer(many=True)
    pantry_items = PantryItemSerializer(many=True)
    cart_lines = CartLineSerializer(many=True)
    suggestions = SuggestionSerializer(many=True)
    trips = TripSerializer(many=True)


class OperationResultSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(help_text="Empty if the operation had no usable id.")
    status = serializers.ChoiceField(OperationStatus.choices)
    error = ErrorBodySerializer(required=False)


class SyncBatchResultSerializer(serializers.Serializer[Any]):
    results = OperationResultSerializer(many=True)
    changes = SyncChangesSerializer()


class SocketAuthenticationSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=200)
