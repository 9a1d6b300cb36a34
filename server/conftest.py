import pytest
from django.core.cache import cache

from samaan.accounts.tests.factories import create_api_client
from samaan.catalog.tests.snapshot import restore_catalog
from samaan.households.tests.factories import create_member, create_owner


@pytest.fixture(autouse=True)
def clear_throttle_cache():
    cache.clear()


@pytest.fixture(autouse=True)
def isolate_photo_directory(settings, tmp_path):
    settings.PHOTO_DIRECTORY = tmp_path / "photos"


@pytest.fixture
def catalog(db):
    restore_catalog()


@pytest.fixture
def owner(db):
    return create_owner("Ananya")


@pytest.fixture
def household(owner):
    return owner.household


@pytest.fixture
def member(household):
    return create_member(household, "Rohan")


@pytest.fixture
def other_household_owner(db):
    return create_owner("Vikram")


@pytest.fixture
def owner_client(owner):
    return create_api_client(owner.user)


@pytest.fixture
def member_client(member):
    return create_api_client(member.user)


@pytest.fixture
def other_household_client(other_household_owner):
    return create_api_client(other_household_owner.user)
