import pytest

from samaan.pantry.tests.factories import create_pantry_item


@pytest.fixture
def eggs(owner):
    return create_pantry_item(owner, name="Eggs", quantity=10, unit="pc", days_ago=30)
