"""Finds the total of a bill on which no amount has a readable label. 0 means that there is none."""

from itertools import combinations
from statistics import median

from samaan.bills.parser.figures import is_product
from samaan.bills.parser.numbers import Number
from samaan.bills.parser.rows import Row

# Type this many times higher than other text stands out.
PROMINENCE_RATIO = 1.3
MIN_SERVICE_RUPEES = 10
MAX_NUMBER_COUNT = 25


def choose_prominent_amount(amounts: list[Number]) -> int:
    """Return the amount in distinctly larger type, or else the first."""
    max_height = max((amount.word.height for amount in amounts), default=0)
    prominent = (each for each in amounts if PROMINENCE_RATIO * each.word.height >= max_height)
    return next((amount.paise for amount in prominent), 0)


def find_currency_amount(rows: list[Row]) -> int:
    numbers = (number for row in rows for number in row.numbers)
    return choose_prominent_amount([each for each in numbers if each.has_currency and each.value])


def find_product(numbers: list[Number]) -> int:
    """Return the largest amount that is the product of two others: litres × rate, seats × fare."""
    factors = [number for number in numbers if number.value > 1]
    products = (
        amount.paise
        for amount in factors
        for first, second in combinations(factors, 2)
        if amount.is_money
        and amount not in (first, second)
        and is_product(first.value, second, amount.paise)
    )
    return max(products, default=0)


def find_service_amount(rows: list[Row]) -> int:
    """For a ticket, a fuel slip or a utility bill in a script that OCR cannot read."""
    numbers = [number for row in rows for number in row.numbers]
    amounts = [number for number in numbers if number.value >= MIN_SERVICE_RUPEES]
    min_height = PROMINENCE_RATIO * median(row.height for row in rows)
    headlines = [row.words[0] for row in rows if len(row.words) == 1 and row.height >= min_height]
    candidates = [amount for amount in amounts if amount.is_money] or amounts
    if len(numbers) <= MAX_NUMBER_COUNT and (product_paise := find_product(numbers)):
        return product_paise
    if headline_amounts := [amount for amount in candidates if amount.word in headlines]:
        return choose_prominent_amount(headline_amounts)
    return next((amount.paise for amount in amounts if amount.is_money or len(numbers) == 1), 0)
