"""Converts the rows of an export to expenses and settlements with the same net amounts.

A record identifies each person by their key; see person_keys.py.
"""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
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
    payer_key: str
    share_by_person: dict[str, int]


@dataclass(frozen=True)
class SettlementRecord:
    key: str
    date: date
    payer_key: str
    payee_key: str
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
    row: ExportRow, net_by_person: dict[str, int], row_key: str
) -> Iterator[SettlementRecord]:
    for payee_key, payer_key, amount_paise in match_debtors_to_creditors(net_by_person):
        key = repr((row_key, payer_key, payee_key))
        yield SettlementRecord(key, row.date, payer_key, payee_key, amount_paise)


def convert_to_expenses(
    row: ExportRow, net_by_person: dict[str, int], row_key: str
) -> Iterator[ExpenseRecord]:
    """Yield one expense for each creditor. They divide the part of the cost that nobody owes."""
    debts_by_creditor: defaultdict[str, dict[str, int]] = defaultdict(dict)
    for debtor_key, creditor_key, amount_paise in match_debtors_to_creditors(net_by_person):
        debts_by_creditor[creditor_key][debtor_key] = amount_paise
    lent_paise = sum(net for net in net_by_person.values() if net > 0)
    own_shares = split_by_weights(max(row.cost_paise - lent_paise, 0), [1] * len(debts_by_creditor))

    for (creditor_key, debts), own_share in zip(debts_by_creditor.items(), own_shares, strict=True):
        amount_by_person = debts | {creditor_key: own_share}
        yield ExpenseRecord(
            key=repr((row_key, creditor_key)),
            date=row.date,
            title=row.description[:MAX_TITLE_LENGTH] or UNTITLED_EXPENSE_TITLE,
            type=get_expense_type(row.category),
            payer_key=creditor_key,
            share_by_person={key: paise for key, paise in amount_by_person.items() if paise},
        )


def convert_to_records(export: SplitwiseExport, person_keys: Sequence[str]) -> Records:
    records = Records()
    occurrence_counts: Counter[str] = Counter()
    for row in export.rows:
        # Sorting by key makes the records independent of the order of the columns.
        columns = sorted(zip(person_keys, row.net_amounts, strict=True))
        net_by_person = {key: net for key, net in columns if net != 0}
        # A payment's description contains names, which can change between exports.
        description = "" if is_settlement(row) else row.description
        content_key = repr((row.date.isoformat(), description, row.cost_paise, net_by_person))
        # Two identical rows are two expenses, such as the same fare twice in a day.
        occurrence_counts[content_key] += 1
        row_key = f"{content_key} {occurrence_counts[content_key]}"

        if not net_by_person:
            records.skipped_row_count += 1
        elif is_settlement(row):
            records.settlements.extend(convert_to_settlements(row, net_by_person, row_key))
        else:
            records.expenses.extend(convert_to_expenses(row, net_by_person, row_key))
    return records
