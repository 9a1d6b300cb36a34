"""The dates and the monthly cost of a recurring expense."""

from datetime import date
from fractions import Fraction
from itertools import count

from dateutil.relativedelta import relativedelta

from samaan.expenses.choices import Frequency

PERIOD_BY_FREQUENCY: dict[str, relativedelta] = {
    Frequency.WEEKLY: relativedelta(weeks=1),
    Frequency.MONTHLY: relativedelta(months=1),
    Frequency.QUARTERLY: relativedelta(months=3),
    Frequency.YEARLY: relativedelta(years=1),
}
OCCURRENCES_PER_MONTH: dict[str, Fraction] = {
    Frequency.WEEKLY: Fraction(52, 12),
    Frequency.MONTHLY: Fraction(1),
    Frequency.QUARTERLY: Fraction(1, 3),
    Frequency.YEARLY: Fraction(1, 12),
}


def find_next_occurrence(start_date: date, frequency: str, *, on_or_after: date) -> date:
    # Counting periods from start_date returns to the 31st after a shorter month.
    occurrences = (start_date + PERIOD_BY_FREQUENCY[frequency] * index for index in count())
    return next(occurrence for occurrence in occurrences if occurrence >= on_or_after)


def get_next_period_start(day: date, frequency: str) -> date:
    """Return the first day of the calendar week, month, quarter or year after that of `day`."""
    period_start_by_frequency: dict[str, date] = {
        Frequency.WEEKLY: day - relativedelta(days=day.weekday()),
        Frequency.MONTHLY: day.replace(day=1),
        Frequency.QUARTERLY: day.replace(day=1) - relativedelta(months=(day.month - 1) % 3),
        Frequency.YEARLY: day.replace(month=1, day=1),
    }
    return period_start_by_frequency[frequency] + PERIOD_BY_FREQUENCY[frequency]


def compute_monthly_amount(amount_paise: int, frequency: str) -> int:
    return round(amount_paise * OCCURRENCES_PER_MONTH[frequency])
