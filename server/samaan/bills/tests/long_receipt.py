"""A receipt of 60 lines, with similar names on neighbouring rows."""

from itertools import product

BRANDS = ["TATA", "FORTUNE", "RAJDHANI", "ORGANIC", "PREMIA", "VEDAKA"]
GOODS = [
    *["TOOR DAL", "MOONG DAL", "CHANA DAL", "URAD DAL", "RAJMA"],
    *["POHA", "BESAN", "SOOJI", "MAIDA", "SUGAR"],
]
NAMES = [f"{brand} {goods} 500G" for brand, goods in product(BRANDS, GOODS)]
RATES = [31 + index * 37 % 160 for index in range(len(NAMES))]
PRICES_PAISE = [2 * rate * 100 for rate in RATES]
ROWS = [
    "           KAVERI SUPERMARKET",
    "Bill No: 771                  Date: 02/01/2027",
    "Item                      Qty    Rate   Amount",
    *(f"{name:<26}  2{rate:8.2f}{2 * rate:9.2f}" for name, rate in zip(NAMES, RATES, strict=True)),
    f"TOTAL{2 * sum(RATES):41.2f}",
]
