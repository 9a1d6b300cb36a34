import pytest

from samaan.households.changes import begin_change


def test_change_increments_the_sequence(household):
    initial_sequence = household.change_sequence

    with begin_change(household.id):
        pass

    household.refresh_from_db()
    assert household.change_sequence == initial_sequence + 1


def test_failed_change_leaves_the_sequence_unchanged(household):
    initial_sequence = household.change_sequence

    with pytest.raises(RuntimeError), begin_change(household.id):
        raise RuntimeError

    household.refresh_from_db()
    assert household.change_sequence == initial_sequence


def test_ledger_change_sets_the_ledger_version_to_the_sequence(household):
    with begin_change(household.id) as change:
        change.mark_ledger_changed()

    household.refresh_from_db()
    assert household.ledger_version == change.sequence
