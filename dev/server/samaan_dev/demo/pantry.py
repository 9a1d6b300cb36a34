"""The demo pantry: 34 items with weeks of bills and uses, a cart and a stock check."""

from collections import defaultdict
from dataclasses import dataclass, field, replace
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from samaan.households.changes import HouseholdChange, begin_change
from samaan.pantry.services.bills import stock_bill_lines
from samaan.pantry.services.cart import create_cart_line, update_cart_line
from samaan.pantry.services.items import create_empty_item
from samaan.pantry.services.stock import create_stock_events
from samaan.pantry.services.weekly import run_weekly_refresh
from samaan_dev.demo.household import DemoHousehold

MIN_HISTORY_DAY_COUNT = 28


@dataclass(frozen=True)
class DemoItem:
    name: str
    category: str
    pack_quantity: int
    unit: str
    pack_rupees: int
    # An item whose use is logged has daily_use and quantity; any other has purchase_ages, in days.
    daily_use: str = ""
    quantity: str = ""
    purchase_ages: tuple[int, ...] = ()
    id: UUID = field(default_factory=uuid4)


DEMO_ITEMS = [
    DemoItem("Aashirvaad atta", "staples", 5, "kg", 289, daily_use="0.4", quantity="0.8"),
    DemoItem("Basmati rice", "staples", 5, "kg", 620, daily_use="0.25", quantity="1.5"),
    DemoItem("Toor dal", "staples", 1000, "g", 168, daily_use="60", quantity="900"),
    DemoItem("Rajma", "staples", 500, "g", 92, purchase_ages=(6,)),
    DemoItem("Sugar", "staples", 1, "kg", 48, purchase_ages=(41,)),
    DemoItem("Poha", "staples", 500, "g", 42, purchase_ages=(27,)),
    DemoItem("Sunflower oil", "staples", 1000, "ml", 152, daily_use="40", quantity="720"),
    DemoItem("Milk", "dairy", 2, "l", 108, daily_use="0.5", quantity="0.5"),
    DemoItem("Eggs", "dairy", 12, "pc", 96, daily_use="2", quantity="6"),
    DemoItem("Amul butter", "dairy", 500, "g", 285, daily_use="10", quantity="140"),
    DemoItem("Paneer", "dairy", 100, "g", 48, purchase_ages=(4,)),
    DemoItem("Curd", "dairy", 400, "g", 35, purchase_ages=(1,)),
    DemoItem("Ghee", "dairy", 500, "ml", 325, daily_use="15", quantity="345"),
    DemoItem("Tomato", "produce", 1000, "g", 40, daily_use="125", quantity="300"),
    DemoItem("Onion", "produce", 2, "kg", 76, purchase_ages=(9,)),
    DemoItem("Potato", "produce", 3, "kg", 90, daily_use="0.2", quantity="2.4"),
    DemoItem("Green chilli", "produce", 50, "g", 6, purchase_ages=(5,)),
    DemoItem("Ginger", "produce", 200, "g", 28, purchase_ages=(3,)),
    DemoItem("Banana", "produce", 6, "pc", 42, purchase_ages=(1,)),
    DemoItem("Maggi noodles", "snacks", 4, "pc", 56, purchase_ages=(6,)),
    DemoItem("Parle-G", "snacks", 3, "pc", 30, purchase_ages=(3,)),
    DemoItem("Bhujia", "snacks", 400, "g", 110, purchase_ages=(6,)),
    DemoItem("Red Label tea", "beverages", 250, "g", 140, purchase_ages=(23, 11)),
    DemoItem("Bru instant coffee", "beverages", 100, "g", 210, daily_use="4", quantity="72"),
    DemoItem("Salt", "spices", 1, "kg", 28, purchase_ages=(88,)),
    DemoItem("Turmeric powder", "spices", 200, "g", 58, daily_use="4", quantity="132"),
    DemoItem("Jeera", "spices", 100, "g", 64, purchase_ages=(20,)),
    DemoItem("Garam masala", "spices", 100, "g", 82, purchase_ages=(20,)),
    DemoItem("Vim bar", "household", 1, "pc", 29, purchase_ages=(13,)),
    DemoItem("Detergent powder", "household", 2, "kg", 420, daily_use="0.05", quantity="1.2"),
    DemoItem("Floor cleaner", "household", 1, "l", 199, purchase_ages=(13,)),
    DemoItem("Colgate toothpaste", "personal_care", 200, "g", 118, purchase_ages=(13,)),
    DemoItem("Bath soap", "personal_care", 4, "pc", 180, purchase_ages=(20,)),
    DemoItem("Dove shampoo", "personal_care", 340, "ml", 315, purchase_ages=(6,)),
]


def backdate_change(change: HouseholdChange, age: timedelta) -> HouseholdChange:
    return replace(change, occurred_at=change.occurred_at - age)


def list_purchases(item: DemoItem) -> list[tuple[int, Decimal]]:
    """Return (age in days, quantity) pairs that leave item.quantity after the daily uses."""
    pack_quantity = Decimal(item.pack_quantity)
    if not item.daily_use:
        return [(age, pack_quantity) for age in item.purchase_ages]
    purchases: list[tuple[int, Decimal]] = []
    age, quantity = 0, Decimal(item.quantity)
    while age < MIN_HISTORY_DAY_COUNT or quantity < pack_quantity:
        if quantity >= pack_quantity:
            quantity -= pack_quantity
            purchases.append((age, pack_quantity))
        age, quantity = age + 1, quantity + Decimal(item.daily_use)
    return [*purchases, (age, quantity)]


def get_item_age(item: DemoItem) -> int:
    return max(age for age, _ in list_purchases(item))


def stock_demo_bills(change: HouseholdChange, demo: DemoHousehold) -> None:
    lines_by_age: dict[int, list[dict[str, Any]]] = defaultdict(list)
    for item in DEMO_ITEMS:
        create_empty_item(
            backdate_change(change, timedelta(days=get_item_age(item))),
            id=item.id,
            name=item.name,
            category=item.category,
            unit=item.unit,
        )
        line = {"item_id": item.id, "name": item.name, "unit": item.unit, "add_to_pantry": True}
        for age, quantity in list_purchases(item):
            price_paise = round(item.pack_rupees * 100 * quantity / item.pack_quantity)
            lines_by_age[age].append(line | {"quantity": quantity, "price_paise": price_paise})
    for age in sorted(lines_by_age, reverse=True):
        bill_change = backdate_change(change, timedelta(days=age))
        bill_date = demo.household.get_local_date(bill_change.occurred_at)
        stock_bill_lines(bill_change, demo.ananya, lines_by_age[age], bill_date)


def log_demo_uses(change: HouseholdChange, demo: DemoHousehold) -> None:
    members = [demo.rohan, demo.ananya, demo.meera]
    for first_age, member in enumerate(members):
        entries = [
            {
                "id": uuid4(),
                "item_id": item.id,
                "kind": "use",
                "delta": -Decimal(item.daily_use),
                "at": change.occurred_at - timedelta(days=age, seconds=10),
            }
            for item in DEMO_ITEMS
            if item.daily_use
            for age in range(first_age, get_item_age(item), len(members))
        ]
        create_stock_events(change, member, entries)


def fill_demo_cart(change: HouseholdChange, demo: DemoHousehold) -> None:
    item_by_name = {item.name: item for item in DEMO_ITEMS}
    lines = [
        (demo.rohan, "Green chilli", 150, "manual", "bought"),
        (demo.meera, "Paneer", 400, "manual", "bought"),
        (demo.ananya, "Milk", 2, "low", "open"),
        (demo.ananya, "Aashirvaad atta", 5, "low", "open"),
        (demo.rohan, "Tomato", 1000, "low", "open"),
        (demo.meera, "Vim bar", 2, "manual", "open"),
    ]
    for index, (member, name, quantity, source, status) in enumerate(lines):
        line_change = backdate_change(change, timedelta(seconds=len(lines) - index))
        line = create_cart_line(
            line_change,
            member,
            id=uuid4(),
            item_id=item_by_name[name].id,
            name=name,
            quantity=Decimal(quantity),
            unit=item_by_name[name].unit,
            source=source,
        )
        update_cart_line(line_change, member, id=line.id, status=status)


def create_demo_pantry(demo: DemoHousehold) -> None:
    with begin_change(demo.household.id) as change:
        stock_demo_bills(change, demo)
        log_demo_uses(change, demo)
        fill_demo_cart(change, demo)
        run_weekly_refresh(change)
