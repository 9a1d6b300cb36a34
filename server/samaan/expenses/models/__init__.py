from samaan.expenses.models.balances import Balance, Settlement
from samaan.expenses.models.expenses import Expense, ExpenseHistoryEntry, ExpenseLine, Share
from samaan.expenses.models.recurring import RecurringExpense, RecurringShare
from samaan.expenses.models.trips import Trip

__all__ = [
    "Balance",
    "Expense",
    "ExpenseHistoryEntry",
    "ExpenseLine",
    "RecurringExpense",
    "RecurringShare",
    "Settlement",
    "Share",
    "Trip",
]
