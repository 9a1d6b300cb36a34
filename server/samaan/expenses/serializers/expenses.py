"""The requests of the expense endpoints."""

from typing import Any

from rest_framework import serializers

from samaan.core.choices import ExpenseType
from samaan.expenses.choices import SplitMode
from samaan.expenses.limits import (
    MAX_AMOUNT_PAISE,
    MAX_LINE_COUNT,
    MAX_PARTICIPANT_COUNT,
    MAX_STORE_LENGTH,
    MAX_TITLE_LENGTH,
    MIN_EXPENSE_PAISE,
)
from samaan.expenses.serializers.fields import (
    BoundedDateField,
    LedgerPageQuerySerializer,
    MonthField,
)
from samaan.expenses.splits import TOTAL_BASIS_POINTS, ShareInput
from samaan.pantry.serializers.bills import BillLineSerializer

AMOUNT_RANGE_MESSAGE = "Enter an amount from ₹1 to ₹10,00,000."


class ShareInputSerializer(serializers.Serializer[Any]):
    participant_id = serializers.UUIDField()
    amount_paise = serializers.IntegerField(
        min_value=0,
        max_value=MAX_AMOUNT_PAISE,
        required=False,
        allow_null=True,
        help_text="Read when the split is exact.",
    )
    basis_points = serializers.IntegerField(
        min_value=0,
        max_value=TOTAL_BASIS_POINTS,
        required=False,
        allow_null=True,
        help_text="Hundredths of a percent; read when the split is percent.",
    )

    def validate(self, attrs: dict[str, Any]) -> ShareInput:
        return ShareInput(**attrs)


class ExpenseTermsSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(ExpenseType.choices)
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    amount_paise = serializers.IntegerField(
        min_value=MIN_EXPENSE_PAISE,
        max_value=MAX_AMOUNT_PAISE,
        error_messages={"min_value": AMOUNT_RANGE_MESSAGE, "max_value": AMOUNT_RANGE_MESSAGE},
    )
    payer_id = serializers.UUIDField()
    split_mode = serializers.ChoiceField(SplitMode.choices)
    shares = serializers.ListField(
        child=ShareInputSerializer(), min_length=1, max_length=MAX_PARTICIPANT_COUNT
    )


class ExpenseFieldsSerializer(ExpenseTermsSerializer):
    date = BoundedDateField()
    store = serializers.CharField(
        max_length=MAX_STORE_LENGTH, required=False, allow_blank=True, allow_null=True
    )
    lines = serializers.ListField(
        child=BillLineSerializer(), max_length=MAX_LINE_COUNT, required=False
    )

    def validate_store(self, store: str | None) -> str:
        return store or ""


class CreateExpenseSerializer(ExpenseFieldsSerializer):
    id = serializers.UUIDField()
    trip_id = serializers.UUIDField(required=False, allow_null=True)
    is_scanned = serializers.BooleanField(default=False)
    allow_duplicate = serializers.BooleanField(default=False)


class UpdateExpenseSerializer(ExpenseFieldsSerializer):
    """An omitted `store` or `lines` is kept. Lines are never stocked by an edit."""

    version = serializers.IntegerField(
        min_value=1,
        required=False,
        help_text="The version that was edited. A newer saved version gives 409 `edit_conflict`.",
    )


class ExpenseListQuerySerializer(LedgerPageQuerySerializer):
    month = MonthField(required=False)
    q = serializers.CharField(
        max_length=MAX_TITLE_LENGTH,
        required=False,
        allow_blank=True,
        help_text="Words to find in the title, the store or the names of the lines.",
    )


class ExpenseExportQuerySerializer(serializers.Serializer[Any]):
    month = MonthField(required=False)
    trip_id = serializers.UUIDField(
        required=False, help_text="Omit for the household's expenses and those of every trip."
    )
