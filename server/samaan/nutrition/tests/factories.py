from decimal import Decimal
from uuid import uuid4

from samaan.catalog.product_files import get_product_id
from samaan.nutrition.availability import StockItem, check_line
from samaan.nutrition.recipe_files import parse_recipe_line
from samaan.pantry.tests.factories import create_pantry_item


def build_item(quantity, unit, pack_size=None):
    return StockItem(uuid4(), "Item", unit, Decimal(quantity), pack_size)


def check_line_text(text, item_by_product_slug):
    stock = {get_product_id(slug): [item] for slug, item in item_by_product_slug.items()}
    return check_line(parse_recipe_line(text), stock)


def stock_product(actor, slug, quantity, unit):
    return create_pantry_item(
        actor, name=slug, product_id=get_product_id(slug), quantity=Decimal(quantity), unit=unit
    )
