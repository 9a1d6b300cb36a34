"""Names a money record at the start of an error message."""

from samaan.expenses.models import Expense, Settlement
from samaan.expenses.money import convert_to_rupees


def describe_expense(expense: Expense) -> str:
    return f"“{expense.title}” of {expense.date:%d %b %Y}"


def describe_settlement(settlement: Settlement) -> str:
    rupees = convert_to_rupees(settlement.amount_paise)
    return f"The ₹{rupees} payment of {settlement.household.get_local_date(settlement.at):%d %b %Y}"
