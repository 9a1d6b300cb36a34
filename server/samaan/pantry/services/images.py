from collections.abc import Collection

from samaan.households.changes import begin_change
from samaan.pantry.models import CartLine, PantryItem


def restamp_items_with_images(image_keys: Collection[str]) -> None:
    """Make every replica fetch the rows of `image_keys` again, after their URLs have changed."""
    items = PantryItem.objects.filter(image_key__in=image_keys, is_deleted=False)
    lines = CartLine.objects.filter(image_key__in=image_keys, is_deleted=False)
    for (household_id,) in items.values_list("household").union(lines.values_list("household")):
        with begin_change(household_id) as change:
            items.filter(household_id=household_id).update(change_sequence=change.sequence)
            lines.filter(household_id=household_id).update(change_sequence=change.sequence)
