from typing import Any

from rest_framework import serializers

from samaan.core.pagination import PageSerializer
from samaan.expenses.limits import MAX_AMOUNT_PAISE

AMOUNT_RANGE_MESSAGE = "Enter an amount from ₹0.01 to ₹10,00,000."


class CreateSettlementSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    from_id = serializers.UUIDField()
    to_id = serializers.UUIDField()
    amount_paise = serializers.IntegerField(
        min_value=1,
        max_value=MAX_AMOUNT_PAISE,
        error_messages={"min_value": AMOUNT_RANGE_MESSAGE, "max_value": AMOUNT_RANGE_MESSAGE},
    )
    trip_id = serializers.UUIDField(required=False, allow_null=True)
    allow_duplicate = serializers.BooleanField(
        default=False, help_text="Records a payment that got 409 `duplicate_settlement`."
    )


class SettlementSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    trip_id = serializers.UUIDField(allow_null=True)
    from_id = serializers.UUIDField(source="payer_id")
    to_id = serializers.UUIDField(source="payee_id")
    amount_paise = serializers.IntegerField()
    at = serializers.DateTimeField()
    recorded_by_id = serializers.UUIDField()


class SettlementPageSerializer(PageSerializer):
    results = SettlementSerializer(many=True)


class BalanceSerializer(serializers.Serializer[Any]):
    participant_id = serializers.UUIDField()
    amount_paise = serializers.IntegerField(help_text="Positive when the participant is owed.")


class PaymentSerializer(serializers.Serializer[Any]):
    from_id = serializers.UUIDField()
    to_id = serializers.UUIDField()
    amount_paise = serializers.IntegerField()


class LedgerBalancesSerializer(serializers.Serializer[Any]):
    balances = BalanceSerializer(many=True)
    payments = PaymentSerializer(many=True)
