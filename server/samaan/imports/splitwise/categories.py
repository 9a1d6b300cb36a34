from samaan.core.choices import ExpenseType

CATEGORIES_BY_TYPE = {
    ExpenseType.GROCERIES: {"groceries", "household supplies"},
    ExpenseType.UTILITIES: {
        "electricity",
        "heat/gas",
        "trash",
        "tv/phone/internet",
        "utilities - other",
        "water",
    },
    ExpenseType.RENT: {"mortgage", "rent"},
    ExpenseType.TRANSPORT: {
        "bicycle",
        "bus/train",
        "car",
        "gas/fuel",
        "parking",
        "plane",
        "taxi",
        "transportation - other",
    },
    ExpenseType.FOOD_OUT: {"dining out", "food and drink - other", "liquor"},
}


def get_expense_type(category: str) -> ExpenseType:
    for expense_type, categories in CATEGORIES_BY_TYPE.items():
        if category.casefold() in categories:
            return expense_type
    return ExpenseType.OTHER
