"""Formatting of loads and amounts used, matching the app's `utils/record/formatTank.js`."""

import math

from swathline.web.units import format_number

SIGNIFICANT_DIGIT_COUNT = 3
MAXIMUM_DECIMAL_COUNT = 6


def format_tank_amount(amount: float, unit: str) -> str:
    """Return three significant digits, and every integer digit: "1,176 gal" or "14.5 gal/ac"."""
    integer_digit_count = math.floor(math.log10(abs(amount) or 1)) + 1
    decimal_count = max(0, SIGNIFICANT_DIGIT_COUNT - integer_digit_count)
    return f"{format_number(amount, min(MAXIMUM_DECIMAL_COUNT, decimal_count))} {unit}"
