"""Converts the rows of an export to expenses and settlements with the same net amounts."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date

from samaan.core.choices import ExpenseType
from samaan.expenses.limits import MAX_TITLE_LENGTH
from samaan.expenses.settlement_plan import match_debtors_to_creditors
from samaan.expenses.splits import split_by_weights
from samaan.imports.splitwise.categories import get_expense_type
from samaan.imports.splitwise.parser import ExportRow, SplitwiseExport

UNTITLED_EXPENSE_TITLE = "Splitwise expense"


@dataclass(frozen=True)
class ExpenseRecord:
    # Equal for the same record in any export of the group, however the file was saved.
    key: str
    date: date
    title: str
    type: ExpenseType
    payer_name: str
    share_by_name: dict[str, int]


@dataclass(frozen=True)
class SettlementRecord:
    key: str
    date: date
    payer_name: str
    payee_name: str
    amount_paise: int


@dataclass
class Records:
    expenses: list[ExpenseRecord] = field(default_factory=list)
    settlements: list[SettlementRecord] = field(default_factory=list)
    # Rows whose net amounts are all zero: the export does not say who paid them.
    skipped_row_count: int = 0


def is_settlement(row: ExportRow) -> bool:
    return (
        row.category.casefold() == "payment" or row.description.casefold() == "settle all balances"
    )


def convert_to_settlements(
    row: ExportRow, net_by_name: dict[str, int], row_key: str
) -> Iterator[SettlementRecord]:
    for payee_name, payer_name, amount_paise in match_debtors_to_creditors(net_by_name):
        key = repr((row_key, payer_name, payee_name))
        yield SettlementRecord(key, row.date, payer_name, payee_name, amount_paise)


def convert_to_expenses(
    row: ExportRow, net_by_name: dict[str, int], row_key: str
) -> Iterator[ExpenseRecord]:
    """Yield one expense for each creditor. They divide the part of the cost that nobody owes."""
    debts_by_creditor: defaultdict[str, dict[str, int]] = defaultdict(dict)
    for debtor_name, creditor_name, amount_paise in match_debtors_to_creditors(net_by_name):
        debts_by_creditor[creditor_name][debtor_name] = amount_paise
    lent_paise = sum(net for net in net_by_name.values() if net > 0)
    own_shares = split_by_weights(max(row.cost_paise - lent_paise, 0), [1] * len(debts_by_creditor))

    for (creditor_name, debts), own_share in zip(
        debts_by_creditor.items(), own_shares, strict=True
    ):
        amount_by_name = debts | {creditor_name: own_share}
        yield ExpenseRecord(
            key=repr((row_key, creditor_name)),
            date=row.date,
            title=row.description[:MAX_TITLE_LENGTH] or UNTITLED_EXPENSE_TITLE,
            type=get_expense_type(row.category),
            payer_name=creditor_name,
            share_by_name={name: paise for name, paise in sorted(amount_by_name.items()) if paise},
        )


def convert_to_records(export: SplitwiseExport) -> Records:
    records = Records()
    occurrence_counts: Counter[str] = Counter()
    for row in export.rows:
        # Sorting by name makes the records independent of the order of the columns.
        columns = sorted(zip(export.names, row.net_amounts, strict=True))
        net_by_name = {name: net for name, net in columns if net != 0}
        content_key = repr((row.date.isoformat(), row.description, row.cost_paise, net_by_name))
        # Two identical rows are two expenses, such as the same fare twice in a day.
        occurrence_counts[content_key] += 1
        row_key = f"{content_key} {occurrence_counts[content_key]}"

        if not net_by_name:
            records.skipped_row_count += 1
        elif is_settlement(row):
            records.settlements.extend(convert_to_settlements(row, net_by_name, row_key))
        else:
            records.expenses.extend(convert_to_expenses(row, net_by_name, row_key))
    return records
