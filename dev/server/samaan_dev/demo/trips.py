from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from samaan.core.choices import ExpenseType
from samaan.expenses.choices import TripCover
from samaan.expenses.services.expenses import create_expense
from samaan.expenses.services.trips import create_trip
from samaan.households.changes import HouseholdChange, begin_change
from samaan_dev.demo.household import DemoHousehold
from samaan_dev.demo.ledger import Bill, backdate_to_day, build_equal_terms, settle_ledger


@dataclass(frozen=True)
class DemoTrip:
    name: str
    cover: TripCover
    start_offset_days: int
    night_count: int
    guest_names: list[str]
    bills: list[Bill]
    is_settled: bool = False


TRIPS = [
    DemoTrip(
        name="Hampi",
        cover=TripCover.ROAD,
        start_offset_days=-98,
        night_count=2,
        guest_names=[],
        bills=[
            Bill("Petrol and tolls", ExpenseType.TRANSPORT, 6_240_00, 1),
            Bill("Guest house", ExpenseType.RENT, 8_400_00, 0),
            Bill("Lunch by the river", ExpenseType.FOOD_OUT, 1_860_00, 2),
        ],
        is_settled=True,
    ),
    DemoTrip(
        name="Goa",
        cover=TripCover.BEACH,
        start_offset_days=-25,
        night_count=4,
        guest_names=["Kabir", "Zoya"],
        bills=[
            Bill("Flights", ExpenseType.TRANSPORT, 46_250_00, 1),
            Bill("Villa in Assagao", ExpenseType.RENT, 48_000_00, 0),
            Bill("Scooter hire", ExpenseType.TRANSPORT, 4_800_00, 2),
            Bill("Beach shack dinner", ExpenseType.FOOD_OUT, 8_950_00, 3),
        ],
    ),
    DemoTrip(
        name="Coorg",
        cover=TripCover.HILLS,
        start_offset_days=5,
        night_count=3,
        guest_names=["Kabir"],
        bills=[Bill("Homestay advance", ExpenseType.RENT, 14_400_00, 0)],
    ),
]


def create_demo_trip(change: HouseholdChange, demo: DemoHousehold, demo_trip: DemoTrip) -> None:
    today = change.household.get_local_date()
    start_date = today + timedelta(days=demo_trip.start_offset_days)
    trip = create_trip(
        change,
        id=uuid4(),
        name=demo_trip.name,
        cover=demo_trip.cover,
        start_date=start_date,
        end_date=start_date + timedelta(days=demo_trip.night_count),
        participant_ids=[member.participant_id for member in (demo.ananya, demo.rohan, demo.meera)],
        guest_names=demo_trip.guest_names,
    )
    participant_ids = list(trip.participants.order_by("created_at").values_list("id", flat=True))
    for day_index, bill in enumerate(demo_trip.bills):
        day = min(start_date + timedelta(days=day_index), today)
        terms = build_equal_terms(bill, participant_ids)
        create_expense(
            backdate_to_day(change, day),
            demo.ananya,
            id=uuid4(),
            trip_id=trip.id,
            date=day,
            **terms,
        )
    if demo_trip.is_settled:
        settle_ledger(backdate_to_day(change, trip.end_date), demo.ananya, trip.id)


def create_demo_trips(demo: DemoHousehold) -> None:
    with begin_change(demo.household.id) as change:
        for demo_trip in TRIPS:
            create_demo_trip(change, demo, demo_trip)
