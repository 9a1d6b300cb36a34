from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Q

from samaan.accounts.models import User
from samaan.catalog.units import PackSize
from samaan.core.errors import NotFoundError
from samaan.households.models import Membership
from samaan.nutrition.availability import Stock, StockItem
from samaan.nutrition.models import Meal, NutritionGoal
from samaan.nutrition.nutrients import Nutrients, sum_nutrients
from samaan.nutrition.recipe_files import read_recipes_by_id
from samaan.nutrition.recipes import Recipe
from samaan.pantry.selectors.items import get_active_items

# An item's product, and each generic product above it.
PRODUCT_PATHS = ("product", "product__generic_product", "product__generic_product__generic_product")


@dataclass(frozen=True, slots=True)
class NutritionDay:
    date: date
    goal: NutritionGoal | None
    meals: list[Meal]
    consumed: Nutrients


def get_recipe(recipe_id: str) -> Recipe:
    recipe = read_recipes_by_id().get(recipe_id)
    if recipe is None:
        raise NotFoundError("This recipe is no longer available.")
    return recipe


def build_ingredient_filter(recipe: Recipe) -> Q:
    product_ids = {id for line in recipe.lines for id in line.ingredient.product_ids}
    condition = Q()
    for path in PRODUCT_PATHS:
        condition |= Q((f"{path}__in", product_ids))
    return condition


def get_stock(user: User, recipe: Recipe | None = None) -> Stock:
    """Return the user's pantry, or only what `recipe` can use. It is empty without a household."""
    if not hasattr(user, "membership"):
        return {}
    items = get_active_items(user.membership.household).filter(product__isnull=False)
    if recipe is not None:
        items = items.filter(build_ingredient_filter(recipe))
    rows = items.order_by("name", "id").values_list(
        "id", "name", "unit", "quantity", "pack_quantity", "pack_unit", *PRODUCT_PATHS
    )
    stock: dict[UUID, list[StockItem]] = defaultdict(list)
    for item_id, name, unit, quantity, pack_quantity, pack_unit, *product_ids in rows:
        pack_size = PackSize(pack_quantity, pack_unit) if pack_quantity else None
        item = StockItem(item_id, name, unit, quantity, pack_size)
        for product_id in filter(None, product_ids):
            stock[product_id].append(item)
    return stock


def get_nutrition_day(membership: Membership) -> NutritionDay:
    today = membership.household.get_local_date()
    meals = list(Meal.objects.filter(user_id=membership.user_id, date=today))
    return NutritionDay(
        date=today,
        goal=NutritionGoal.objects.filter(user_id=membership.user_id).first(),
        meals=meals,
        consumed=sum_nutrients(meal.nutrients for meal in meals),
    )
