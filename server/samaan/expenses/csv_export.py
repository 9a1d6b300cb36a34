"""Writes expenses as a spreadsheet: one row an expense, one column for each person's share."""

import csv
from decimal import Decimal
from io import StringIO
from uuid import UUID

from django.db.models import Func, JSONField, OuterRef, QuerySet, Subquery

from samaan.core.choices import ExpenseType
from samaan.expenses.models import Expense, Share
from samaan.expenses.money import convert_to_rupees
from samaan.households.models import Participant

EXPENSE_HEADERS = ("Date", "Title", "Store", "Type", "Trip", "Amount (INR)", "Paid by")
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")


def escape_formula(cell: str | Decimal) -> str | Decimal:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def build_table(household_id: UUID, expenses: QuerySet[Expense]) -> list[list[str | Decimal]]:
    # With a join, PostgreSQL scans every household's shares. Text ids are quicker than UUIDs.
    shares = Share.objects.filter(expense=OuterRef("id")).order_by()
    share_object = Func(
        "participant_id", "amount_paise", function="jsonb_object_agg", output_field=JSONField()
    )
    rows = list(
        expenses.reverse()
        .values("date", "title", "store", "type", "trip__name", "amount_paise", "payer_id")
        .annotate(share_by_id=Subquery(shares.values(share_object=share_object)))
    )
    participants = Participant.objects.filter(household_id=household_id).select_related("user")
    name_by_id = {
        str(person.id): person.name for person in participants.order_by("created_at", "id")
    }
    sharer_ids = {sharer_id for row in rows for sharer_id in row["share_by_id"]}
    column_ids = [participant_id for participant_id in name_by_id if participant_id in sharer_ids]

    table: list[list[str | Decimal]] = [
        [*EXPENSE_HEADERS, *(name_by_id[column_id] for column_id in column_ids)]
    ]
    for row in rows:
        share_by_id = row["share_by_id"]
        table.append(
            [
                row["date"].isoformat(),
                row["title"],
                row["store"],
                ExpenseType(row["type"]).label,
                row["trip__name"] or "",
                convert_to_rupees(row["amount_paise"]),
                name_by_id[str(row["payer_id"])],
                *(convert_to_rupees(share_by_id.get(column_id, 0)) for column_id in column_ids),
            ]
        )
    return table


def export_expenses_csv(household_id: UUID, expenses: QuerySet[Expense]) -> bytes:
    output = StringIO()
    # Quoting keeps a cell whole where the spreadsheet also splits on semicolons or tabs.
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerows(map(escape_formula, row) for row in build_table(household_id, expenses))
    # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
