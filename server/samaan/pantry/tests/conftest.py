import pytest

from samaan.pantry.tests.factories import (
    add_cart_line,
    create_pantry_item,
    reload_row,
    set_line_status,
)


@pytest.fixture
def eggs(owner):
    return create_pantry_item(owner, name="Eggs", quantity=10, unit="pc", days_ago=30)


@pytest.fixture
def bought_line(owner, eggs):
    """Six eggs, ticked two days ago."""
    line = add_cart_line(owner, eggs, quantity=6, days_ago=2)
    set_line_status(owner, line, "bought", days_ago=2)
    return reload_row(line)
