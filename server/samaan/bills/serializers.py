from typing import Any

from rest_framework import serializers

from samaan.bills.errors import UnreadableReason
from samaan.bills.limits import MAX_PAGE_COUNT, MAX_TEXT_LENGTH
from samaan.catalog.choices import Unit
from samaan.catalog.fields import QuantityField
from samaan.core.choices import ExpenseType
from samaan.core.serializers import ErrorBodySerializer
from samaan.pantry.serializers.bills import BillLineMatchSerializer

FILE_ERROR_MESSAGES: dict[str, Any] = {"empty": "This file is empty."}


class ExtractBillSerializer(serializers.Serializer[Any]):
    pages = serializers.ListField(
        child=serializers.FileField(error_messages=FILE_ERROR_MESSAGES),
        required=False,
        max_length=MAX_PAGE_COUNT,
        error_messages={"max_length": "A bill can have at most {max_length} pages."},
        help_text="JPEG, PNG or WebP images in reading order. Photos may overlap.",
    )
    pdf_file = serializers.FileField(
        required=False,
        error_messages=FILE_ERROR_MESSAGES,
        help_text="Its text layer is preferred to `pages`.",
    )
    is_continuous = serializers.BooleanField(
        default=False, help_text="`pages` are contiguous strips of one image, from top to bottom."
    )
    text = serializers.CharField(
        required=False,
        max_length=MAX_TEXT_LENGTH,
        trim_whitespace=False,
        error_messages={"max_length": "This text is longer than {max_length} characters."},
        help_text="Pasted text, instead of files.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        has_files = bool(attrs.get("pages") or attrs.get("pdf_file"))
        if has_files == ("text" in attrs):
            raise serializers.ValidationError(
                "Send either the bill's pictures or PDF, or its text."
            )
        return attrs


class ExtractedLineSerializer(BillLineMatchSerializer):
    name = serializers.CharField(help_text="As printed, without codes.")
    quantity = QuantityField(help_text="What enters the pantry: 2 packs of 500 g are 1 kg.")
    unit = serializers.ChoiceField(Unit.choices)
    price_paise = serializers.IntegerField(min_value=0, help_text="The line's total.")
    is_low_confidence = serializers.BooleanField(help_text="The user should check the price.")


class ExtractedBillSerializer(serializers.Serializer[Any]):
    store = serializers.CharField(allow_null=True)
    date = serializers.DateField(allow_null=True)
    type = serializers.ChoiceField(ExpenseType.choices)
    total_paise = serializers.IntegerField(
        min_value=0, help_text="The printed total, or the lines' sum when none was read."
    )
    is_reconciled = serializers.BooleanField(
        help_text="The lines and the printed taxes, fees and discounts add up to a printed sum."
    )
    lines = ExtractedLineSerializer(many=True)


class BillErrorBodySerializer(ErrorBodySerializer):
    reason = serializers.ChoiceField(
        [reason.value for reason in UnreadableReason],
        required=False,
        help_text="The cause, when `code` is `unreadable_bill`.",
    )
