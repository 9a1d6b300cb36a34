from collections.abc import Sequence
from typing import Any
from uuid import UUID

from samaan.accounts.models import User
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import DuplicateIdError
from samaan.households.models import Membership
from samaan.nutrition.models import Meal, NutritionGoal
from samaan.nutrition.nutrients import scale_nutrients
from samaan.nutrition.selectors import get_recipe
from samaan.pantry.services.stock import record_uses


def save_goal(user: User, **fields: Any) -> NutritionGoal:
    goal, _ = NutritionGoal.objects.update_or_create(user=user, defaults=fields)
    return goal


def log_meal(
    change: HouseholdChange,
    actor: Membership,
    *,
    id: UUID,
    recipe_id: str,
    servings: int = 1,
    uses: Sequence[dict[str, Any]] = (),
) -> Meal:
    """Log the servings and record `uses` as use events. A repeated `id` changes nothing."""
    recipe = get_recipe(recipe_id)
    meal, is_created = Meal.objects.get_or_create(
        id=id,
        defaults={
            "user_id": actor.user_id,
            "date": change.household.get_local_date(change.occurred_at),
            "logged_at": change.occurred_at,
            "recipe_id": recipe.id,
            "title": recipe.title,
            "servings": servings,
            **scale_nutrients(recipe.per_serving, servings)._asdict(),
        },
    )
    if meal.user_id != actor.user_id:
        raise DuplicateIdError
    if is_created and uses:
        record_uses(change, actor, uses)
    return meal


def delete_meal(user: User, meal_id: UUID) -> None:
    Meal.objects.filter(user=user, id=meal_id).delete()
