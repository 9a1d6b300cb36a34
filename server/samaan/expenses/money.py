from decimal import Decimal


def convert_to_rupees(amount_paise: int) -> Decimal:
    """Return the amount in rupees, with exactly two decimal places."""
    return Decimal(amount_paise).scaleb(-2)
