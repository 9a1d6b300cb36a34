import tomllib
from datetime import date
from pathlib import Path

from samaan.bills.parser.bill import parse_bill
from samaan.bills.readers.text import read_text

TODAY = date(2027, 1, 8)
LAYOUT_DIRECTORY = Path(__file__).parent / "layouts"


def load_layout(name):
    return tomllib.loads((LAYOUT_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def parse_text(*pages):
    return parse_bill([read_text(page) for page in pages], TODAY)


def summarize_lines(bill):
    return [
        [line.name, f"{line.quantity.normalize():f} {line.unit}", line.price_paise]
        for line in bill.lines
    ]


def list_prices(bill):
    return [line.price_paise for line in bill.lines]
