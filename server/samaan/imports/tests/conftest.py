import pytest

from samaan.expenses.tests.factories import get_id
from samaan.imports.tests.factories import post_file


@pytest.fixture
def import_text(owner_client, owner, member):
    """Imports a file, with its names mapped to the owner, the member and a guest."""

    def post_import(text, **overrides):
        fields = {"participantIds": [get_id(owner), get_id(member), "guest"]} | overrides
        return post_file(owner_client, "/imports/splitwise", text, **fields)

    return post_import
