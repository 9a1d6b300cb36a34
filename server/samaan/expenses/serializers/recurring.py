from typing import Any

from rest_framework import serializers

from samaan.expenses.choices import Frequency
from samaan.expenses.serializers.expense_responses import SavedTermsSerializer, ShareSerializer
from samaan.expenses.serializers.expenses import ExpenseTermsSerializer
from samaan.expenses.serializers.fields import BoundedDateField


class UpdateRecurringExpenseSerializer(ExpenseTermsSerializer):
    frequency = serializers.ChoiceField(Frequency.choices)
    start_date = BoundedDateField(help_text="The first occurrence; it fixes the day of the rest.")
    is_paused = serializers.BooleanField(required=False)


class CreateRecurringExpenseSerializer(UpdateRecurringExpenseSerializer):
    id = serializers.UUIDField()


class RecurringExpenseSerializer(SavedTermsSerializer):
    id = serializers.UUIDField()
    shares = ShareSerializer(many=True)
    frequency = serializers.ChoiceField(Frequency.choices)
    start_date = serializers.DateField()
    next_date = serializers.DateField(help_text="Has no meaning while paused.")
    is_paused = serializers.BooleanField(source="is_effectively_paused")
    former_participant_ids = serializers.ListField(
        child=serializers.UUIDField(),
        help_text="People it names who have left. It stays paused until an edit removes them.",
    )
    created_by_id = serializers.UUIDField()


class RecurringOverviewSerializer(serializers.Serializer[Any]):
    results = RecurringExpenseSerializer(many=True)
    monthly_total_paise = serializers.IntegerField(
        help_text="The average cost a month of those that are not paused."
    )
    my_monthly_share_paise = serializers.IntegerField()
