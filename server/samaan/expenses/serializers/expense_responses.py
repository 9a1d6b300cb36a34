"""The responses of the expense endpoints."""

from typing import Any

from rest_framework import serializers

from samaan.catalog.choices import Unit
from samaan.core.choices import ExpenseType
from samaan.core.pagination import PageSerializer
from samaan.expenses.choices import ExpenseAction, ExpenseField, ExpenseOrigin, SplitMode


class ShareSerializer(serializers.Serializer[Any]):
    participant_id = serializers.UUIDField()
    amount_paise = serializers.IntegerField()
    basis_points = serializers.IntegerField(allow_null=True)


class ExpenseLineSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    quantity = serializers.DecimalField(max_digits=None, decimal_places=3)
    unit = serializers.ChoiceField(Unit.choices)
    price_paise = serializers.IntegerField()
    item_id = serializers.UUIDField(allow_null=True)


class SavedTermsSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(ExpenseType.choices)
    title = serializers.CharField()
    amount_paise = serializers.IntegerField()
    payer_id = serializers.UUIDField()
    split_mode = serializers.ChoiceField(SplitMode.choices)


class ExpenseSnapshotSerializer(SavedTermsSerializer):
    store = serializers.CharField()
    date = serializers.DateField()
    shares = ShareSerializer(many=True)


class ExpenseHistoryEntrySerializer(serializers.Serializer[Any]):
    action = serializers.ChoiceField(ExpenseAction.choices)
    actor_id = serializers.UUIDField()
    at = serializers.DateTimeField()
    changed_fields = serializers.ListField(child=serializers.ChoiceField(ExpenseField.choices))
    before = ExpenseSnapshotSerializer(allow_null=True)
    after = ExpenseSnapshotSerializer(allow_null=True)


class SavedExpenseSerializer(SavedTermsSerializer):
    id = serializers.UUIDField()
    trip_id = serializers.UUIDField(allow_null=True)
    store = serializers.CharField()
    date = serializers.DateField()
    is_money_shared = serializers.BooleanField(help_text="When true, nobody owes their share.")
    created_by_id = serializers.UUIDField(help_text="A participant's id.")
    deleted_at = serializers.DateTimeField(allow_null=True)


class ExpenseSerializer(SavedExpenseSerializer):
    created_at = serializers.DateTimeField()
    origin = serializers.ChoiceField(ExpenseOrigin.choices)
    version = serializers.IntegerField()
    shares = ShareSerializer(source="details.shares", many=True)
    lines = ExpenseLineSerializer(source="details.lines", many=True)
    history = ExpenseHistoryEntrySerializer(
        source="details.history", many=True, help_text="Changes after creation, newest first."
    )


class ExpenseRowSerializer(SavedExpenseSerializer):
    my_share_paise = serializers.IntegerField()


class ExpensePageSerializer(PageSerializer):
    results = ExpenseRowSerializer(many=True)
    count = serializers.IntegerField(help_text="Of every page.")
    total_paise = serializers.IntegerField(help_text="Of every page.")
