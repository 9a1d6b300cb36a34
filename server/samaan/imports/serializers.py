from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

GUEST_KEYWORD = "guest"


@extend_schema_field(
    {"type": "string", "pattern": "^(guest|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})$"}
)
class ParticipantIdOrGuestField(serializers.Field[UUID | None, str, str, Any]):
    """Multipart data has no null, so the keyword `guest` stands for None."""

    def to_internal_value(self, data: str) -> UUID | None:
        return None if data == GUEST_KEYWORD else serializers.UUIDField().to_internal_value(data)


class SplitwiseFileSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()


class SplitwiseImportSerializer(SplitwiseFileSerializer):
    participant_ids = serializers.ListField(
        child=ParticipantIdOrGuestField(),
        help_text="One part for each name of the preview, in order: a participant's id or `guest`.",
    )
    trip_id = serializers.UUIDField(required=False)


class PreviewParticipantSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    balance_paise = serializers.IntegerField()
    suggested_participant_id = serializers.UUIDField(allow_null=True)


class ImportPreviewSerializer(serializers.Serializer[Any]):
    participants = PreviewParticipantSerializer(many=True)
    expense_count = serializers.IntegerField()
    settlement_count = serializers.IntegerField()
    skipped_row_count = serializers.IntegerField(
        help_text="Rows that change no balance; the file does not say who paid them."
    )
    first_date = serializers.DateField()
    last_date = serializers.DateField()


class ImportResultSerializer(serializers.Serializer[Any]):
    expense_count = serializers.IntegerField(help_text="Added by this request.")
    settlement_count = serializers.IntegerField(help_text="Added by this request.")
    already_imported_count = serializers.IntegerField()
