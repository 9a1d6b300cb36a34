import pytest

from samaan.catalog.tests.snapshot import restore_catalog
from tests.api.database import roll_back_on_exit
from tests.api.populated_household import PopulatedHousehold


@pytest.fixture(scope="module")
def populated_households(django_db_setup, django_db_blocker):
    """Created once a module. Each test's changes are rolled back to a savepoint."""
    with django_db_blocker.unblock(), roll_back_on_exit():
        restore_catalog()
        yield PopulatedHousehold("Flat 402"), PopulatedHousehold("Villa 17")


@pytest.fixture
def own_household(populated_households, db):
    return populated_households[0]


@pytest.fixture
def other_household(populated_households, db):
    return populated_households[1]
