from samaan.pantry.models.cart import CartLine
from samaan.pantry.models.items import BillNameCorrection, PantryItem, WeeklyRefresh
from samaan.pantry.models.stock import StockEvent

__all__ = ["BillNameCorrection", "CartLine", "PantryItem", "StockEvent", "WeeklyRefresh"]
