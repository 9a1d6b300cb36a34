"""Checks the stored balances against their definition after every kind of money write.

It is in this app because an import is one of those writes.
"""

from collections import Counter
from datetime import date
from uuid import uuid4

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    consumes,
    invariant,
    rule,
    run_state_machine_as_test,
)

from samaan.expenses.models import Expense, Settlement
from samaan.expenses.models.base import Ledger
from samaan.expenses.money import convert_to_rupees
from samaan.expenses.selectors.balances import get_balances, get_payment_plan
from samaan.expenses.services.expense_edits import delete_expense, restore_expense, update_expense
from samaan.expenses.services.expenses import create_expense
from samaan.expenses.services.settlements import create_settlement, undo_settlement
from samaan.expenses.services.trips import create_trip
from samaan.expenses.settlement_plan import is_cleared_by
from samaan.expenses.splits import ShareInput, split_by_weights
from samaan.households.changes import begin_change
from samaan.households.models import Household
from samaan.households.tests.factories import create_member, create_owner
from samaan.imports.services.splitwise import import_splitwise_export
from samaan.imports.splitwise.parser import parse_export
from samaan.imports.tests.factories import build_export_text

DATE = date(2027, 1, 15)

ledger_indexes = st.integers(0, 1)
person_indexes = st.integers(0, 2)
net_amounts = st.integers(-50_000, 50_000)
expense_drafts = st.fixed_dictionaries(
    {
        "amount_paise": st.integers(100, 100_000_000),
        "split_mode": st.sampled_from(["equal", "exact", "percent"]),
        "payer_index": person_indexes,
        "weight_by_index": st.dictionaries(person_indexes, st.integers(1, 9), min_size=1),
    }
)


def compute_defined_balances(ledger):
    balances = Counter()
    expenses = Expense.objects.filter(ledger.row_filter, deleted_at=None, is_money_shared=False)
    for expense in expenses.prefetch_related("shares"):
        balances[expense.payer_id] += expense.amount_paise
        for share in expense.shares.all():
            balances[share.participant_id] -= share.amount_paise
    for settlement in Settlement.objects.filter(ledger.row_filter, is_undone=False):
        balances[settlement.payer_id] += settlement.amount_paise
        balances[settlement.payee_id] -= settlement.amount_paise
    return balances


class LedgerMachine(RuleBasedStateMachine):
    expense_ids = Bundle("expense_ids")
    deleted_expense_ids = Bundle("deleted_expense_ids")
    settlement_ids = Bundle("settlement_ids")

    def __init__(self):
        super().__init__()
        self.owner = create_owner()
        household = self.owner.household
        memberships = [self.owner, create_member(household), create_member(household)]
        self.person_ids = [membership.participant_id for membership in memberships]
        with begin_change(household.id) as change:
            fields = {"name": "Goa", "start_date": DATE, "end_date": DATE}
            trip = create_trip(change, id=uuid4(), participant_ids=self.person_ids, **fields)
        self.ledgers = [Ledger(household.id), Ledger(household.id, trip.id)]

    def call_service(self, service, *args, **kwargs):
        with begin_change(self.owner.household_id) as change:
            return service(change, self.owner, *args, **kwargs)

    def build_fields(self, amount_paise, split_mode, payer_index, weight_by_index):
        weights = list(weight_by_index.values())
        sharer_ids = [self.person_ids[index] for index in weight_by_index]
        amounts = split_by_weights(amount_paise, weights)
        return {
            "type": "other",
            "title": "Expense",
            "date": DATE,
            "amount_paise": amount_paise,
            "payer_id": self.person_ids[payer_index],
            "split_mode": split_mode,
            "shares": list(map(ShareInput, sharer_ids, amounts, split_by_weights(10_000, weights))),
        }

    @rule(target=expense_ids, ledger_index=ledger_indexes, draft=expense_drafts)
    def create_expense(self, ledger_index, draft):
        trip_id = self.ledgers[ledger_index].trip_id
        fields = self.build_fields(**draft)
        return self.call_service(create_expense, id=uuid4(), trip_id=trip_id, **fields).id

    @rule(expense_id=expense_ids, draft=expense_drafts)
    def update_expense(self, expense_id, draft):
        self.call_service(update_expense, expense_id, **self.build_fields(**draft))

    @rule(target=deleted_expense_ids, expense_id=consumes(expense_ids))
    def delete_expense(self, expense_id):
        self.call_service(delete_expense, expense_id)
        return expense_id

    @rule(target=expense_ids, expense_id=consumes(deleted_expense_ids))
    def restore_expense(self, expense_id):
        return self.call_service(restore_expense, expense_id).id

    @rule(
        target=settlement_ids,
        ledger_index=ledger_indexes,
        party_indexes=st.permutations(range(3)),
        amount_paise=st.integers(1, 100_000),
    )
    def create_settlement(self, ledger_index, party_indexes, amount_paise):
        return self.call_service(
            create_settlement,
            id=uuid4(),
            from_id=self.person_ids[party_indexes[0]],
            to_id=self.person_ids[party_indexes[1]],
            amount_paise=amount_paise,
            trip_id=self.ledgers[ledger_index].trip_id,
            allow_duplicate=True,
        ).id

    @rule(settlement_id=settlement_ids)
    def undo_settlement(self, settlement_id):
        self.call_service(undo_settlement, settlement_id)

    @rule(
        ledger_index=ledger_indexes,
        category=st.sampled_from(["General", "Payment"]),
        nets=st.tuples(net_amounts, net_amounts),
    )
    def import_row(self, ledger_index, category, nets):
        cells = ",".join(str(convert_to_rupees(net)) for net in [*nets, -sum(nets)])
        text = build_export_text(f"{DATE},Imported,{category},300,INR,{cells}")
        self.call_service(
            import_splitwise_export,
            parse_export(text.encode()),
            participant_ids=self.person_ids,
            trip_id=self.ledgers[ledger_index].trip_id,
        )

    @rule(is_money_shared=st.booleans())
    def set_shared_money(self, is_money_shared):
        Household.objects.filter(id=self.owner.household_id).update(is_money_shared=is_money_shared)

    @invariant()
    def check_balances(self):
        for ledger in self.ledgers:
            balances = get_balances(ledger)
            assert Counter(balances) == compute_defined_balances(ledger)
            assert sum(balances.values()) == 0
            assert is_cleared_by(balances, get_payment_plan(ledger, balances))


@pytest.mark.django_db
def test_running_balances_equal_their_definition_after_any_sequence_of_writes():
    run_state_machine_as_test(
        LedgerMachine,
        settings=settings(derandomize=True, deadline=None, max_examples=20, stateful_step_count=25),
    )
