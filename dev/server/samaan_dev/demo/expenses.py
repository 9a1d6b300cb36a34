"""Six months of the demo household's bills, written day by day."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from random import Random
from typing import Any
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta

from samaan.catalog.choices import Unit
from samaan.core.choices import ExpenseType
from samaan.expenses.choices import Frequency, SplitMode
from samaan.expenses.models import Expense
from samaan.expenses.services.expense_edits import delete_expense, update_expense
from samaan.expenses.services.expenses import create_expense
from samaan.expenses.services.recurring import create_due_expenses, create_recurring_expense
from samaan.expenses.splits import ShareInput
from samaan.households.changes import HouseholdChange, begin_change
from samaan.households.models import Membership
from samaan.pantry.models import PantryItem
from samaan_dev.demo.household import DemoHousehold
from samaan_dev.demo.ledger import Bill, backdate_to_day, build_equal_terms, settle_ledger

ANANYA, ROHAN, MEERA = range(3)
# An age is in days before today. A bill repeats at its age plus each multiple of this period.
CYCLE_DAYS = 30
ELECTRICITY_AGE_DAYS = 3
SETTLEMENT_AGE_DAYS = 6
ELECTRICITY_BASIS_POINTS = (4000, 3000, 3000)

RECURRING_BILL_DAYS = [
    (Bill("Rent", ExpenseType.RENT, 30_000_00, ROHAN), 1),
    (Bill("Maid", ExpenseType.OTHER, 3_000_00, MEERA), 1),
    (Bill("Broadband", ExpenseType.UTILITIES, 1_178_82, ROHAN), 5),
]
BILL_BY_AGE = {
    1: Bill("Meghana Foods", ExpenseType.FOOD_OUT, 2_460_00, ROHAN),
    2: Bill("Cook", ExpenseType.OTHER, 4_200_00, ROHAN),
    5: Bill("Airport cab", ExpenseType.TRANSPORT, 1_740_00, MEERA),
    10: Bill("Gas cylinder", ExpenseType.UTILITIES, 905_00, ANANYA),
    13: Bill("Sunday dosa", ExpenseType.FOOD_OUT, 780_00, MEERA),
    17: Bill("Cab to Indiranagar", ExpenseType.TRANSPORT, 460_00, ROHAN),
    28: Bill("Pizza night", ExpenseType.FOOD_OUT, 1_380_00, ANANYA),
}

# These do not repeat, so the months' totals differ.
ONE_OFF_BILL_BY_AGE = {
    36: Bill("Plumber", ExpenseType.OTHER, 1_800_00, ANANYA),
    66: Bill("Festival sweets and lights", ExpenseType.OTHER, 9_650_00, MEERA),
    97: Bill("Water purifier service", ExpenseType.OTHER, 3_400_00, ROHAN),
    148: Bill("Mixer grinder", ExpenseType.OTHER, 5_200_00, ANANYA),
}

# Name, quantity, unit and price in paise.
Basket = list[tuple[str, int, Unit, int]]
STAPLES: Basket = [
    ("Basmati rice", 5, Unit.KILOGRAM, 590_00),
    ("Aashirvaad atta", 5, Unit.KILOGRAM, 289_00),
    ("Toor dal", 1, Unit.KILOGRAM, 168_00),
    ("Amul butter", 500, Unit.GRAM, 285_00),
]
PERISHABLES: Basket = [
    ("Milk", 2, Unit.LITRE, 108_00),
    ("Eggs", 12, Unit.PIECE, 96_00),
    ("Paneer", 400, Unit.GRAM, 182_00),
    ("Tomato", 1, Unit.KILOGRAM, 42_00),
    ("Onion", 2, Unit.KILOGRAM, 76_00),
]
# Store, basket, fees less discounts in paise, and payer.
GROCERY_ORDER_BY_AGE = {
    0: ("DMart", STAPLES, -35_00, ANANYA),
    4: ("Blinkit", PERISHABLES, 29_00, MEERA),
    11: ("Zepto", PERISHABLES, 24_00, ANANYA),
    19: ("BigBasket", STAPLES + PERISHABLES, 0, ROHAN),
}


@dataclass(frozen=True)
class DayWriter:
    change: HouseholdChange
    members: list[Membership]
    age_days: int

    @property
    def participant_ids(self) -> list[UUID]:
        return [member.participant_id for member in self.members]

    @property
    def day(self) -> date:
        return self.change.household.get_local_date(self.change.occurred_at)

    def vary_price(self, price_paise: int) -> int:
        """Return whole rupees within 12% of `price_paise`, the same on every run."""
        factor = Random(f"{self.age_days} {price_paise}").uniform(0.88, 1.12)
        return round(price_paise * factor / 100) * 100

    def add_bill(self, bill: Bill, **fields: Any) -> Expense:
        terms = build_equal_terms(bill, self.participant_ids)
        actor = self.members[bill.payer_index]
        return create_expense(self.change, actor, id=uuid4(), date=self.day, **terms, **fields)

    def add_recurring_bills(self) -> None:
        for bill, day_of_month in RECURRING_BILL_DAYS:
            create_recurring_expense(
                self.change,
                self.members[bill.payer_index],
                id=uuid4(),
                frequency=Frequency.MONTHLY,
                start_date=self.day.replace(day=day_of_month),
                **build_equal_terms(bill, self.participant_ids),
            )

    def add_groceries(self, store: str, basket: Basket, fees_paise: int, payer_index: int) -> None:
        items = PantryItem.objects.filter(household=self.change.household)
        item_id_by_name = dict(items.values_list("name", "id"))
        lines: list[dict[str, Any]] = [
            {
                "name": name,
                "quantity": Decimal(quantity),
                "unit": unit,
                "price_paise": self.vary_price(price_paise),
                "item_id": item_id_by_name[name],
            }
            for name, quantity, unit, price_paise in basket
        ]
        total_paise = sum(line["price_paise"] for line in lines) + fees_paise
        bill = Bill(store, ExpenseType.GROCERIES, total_paise, payer_index)
        self.add_bill(bill, store=store, lines=lines, is_scanned=True)

    def add_electricity(self) -> None:
        """Ananya scans the bill, then Rohan changes its split, which gives it a history."""
        bill = Bill("Electricity", ExpenseType.UTILITIES, self.vary_price(2_340_00), ANANYA)
        expense = self.add_bill(bill, store="BESCOM", is_scanned=True)
        shares = [
            ShareInput(sharer_id, basis_points=points)
            for sharer_id, points in zip(
                self.participant_ids, ELECTRICITY_BASIS_POINTS, strict=True
            )
        ]
        terms = build_equal_terms(bill, self.participant_ids)
        terms.update(split_mode=SplitMode.PERCENT, shares=shares)
        update_expense(self.change, self.members[ROHAN], expense.id, date=self.day, **terms)

    def add_deleted_bill(self) -> None:
        expense = self.add_bill(Bill("Movie tickets", ExpenseType.OTHER, 1_050_00, MEERA))
        delete_expense(self.change, self.members[MEERA], expense.id)

    def add_scheduled_records(self) -> None:
        create_due_expenses(self.change)
        cycle_age_days = self.age_days % CYCLE_DAYS
        if bill := BILL_BY_AGE.get(cycle_age_days):
            self.add_bill(bill._replace(amount_paise=self.vary_price(bill.amount_paise)))
        if one_off_bill := ONE_OFF_BILL_BY_AGE.get(self.age_days):
            self.add_bill(one_off_bill)
        if grocery_order := GROCERY_ORDER_BY_AGE.get(cycle_age_days):
            self.add_groceries(*grocery_order)
        if cycle_age_days == ELECTRICITY_AGE_DAYS:
            self.add_electricity()
        if cycle_age_days == SETTLEMENT_AGE_DAYS:
            settle_ledger(self.change, self.members[ROHAN])


def get_record_date(today: date, age_days: int) -> date:
    """Keep the unsettled bills in this month, so that Bills shows them on its first days too."""
    record_date = today - timedelta(days=age_days)
    return max(record_date, today.replace(day=1)) if age_days < SETTLEMENT_AGE_DAYS else record_date


def create_demo_expenses(demo: DemoHousehold) -> None:
    today = demo.household.get_local_date()
    first_day = today.replace(day=1) - relativedelta(months=5)
    members = [demo.ananya, demo.rohan, demo.meera]
    with begin_change(demo.household.id) as change:
        writers = [
            DayWriter(backdate_to_day(change, get_record_date(today, age_days)), members, age_days)
            for age_days in range((today - first_day).days, -1, -1)
        ]
        writers[0].add_recurring_bills()
        for writer in writers:
            writer.add_scheduled_records()
        writers[-2].add_deleted_bill()
