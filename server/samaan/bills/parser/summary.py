"""Reads the labelled amounts outside the item table: totals, taxes, fees and payments."""

from dataclasses import dataclass

from samaan.bills.parser.labels import TOTAL_LABELS, Label, classify_label
from samaan.bills.parser.numbers import Number, parse_number
from samaan.bills.parser.rows import Row
from samaan.bills.parser.spelling import split_letters
from samaan.bills.parser.words import Word, join_text

MAX_ROUNDING_PAISE = 100
# A larger amount labelled "Rounded" is the rounded total.
MIN_ROUNDED_TOTAL_PAISE = 1000
MAX_ITEM_COUNT = 50
# A number before one of these is not an amount that was paid.
NON_AMOUNT_SUFFIXES = {"free", "kg", "km", "am", "pm"}
# How far below its label an amount may stand, in rows and in text heights.
MAX_ROW_OFFSET = 3
MAX_VERTICAL_OFFSET = 4
# In text heights.
MIN_UNRELATED_GAP = 5


@dataclass(frozen=True)
class Entry:
    label: Label
    number: Number


def split_segments(row: Row) -> list[tuple[list[Word], list[Number]]]:
    """Split "Qty: 4 Sub Total 570.00" into runs of text, each with the numbers that follow it."""
    segments: list[tuple[list[Word], list[Number]]] = [([], [])]
    for word in row.words:
        if number := parse_number(word):
            segments[-1][1].append(number)
        elif not segments[-1][1]:
            segments[-1][0].append(word)
        elif split_letters(word.text):
            segments.append(([word], []))
    return segments


def classify_words(words: list[Word]) -> Label | None:
    """Unrelated text may share the row, so the words nearest to the amount are tried too."""
    cells = [cell for cell in Row(words).cells if split_letters(cell.text)] if words else []
    if not cells:
        return None
    row_label, cell_label = classify_label(join_text(words)), classify_label(cells[-1].text)
    if len(cells) > 2 and cells[-1].left - cells[-2].right > MIN_UNRELATED_GAP * cells[-1].height:
        return cell_label or row_label
    is_total_after_text = len(words) > 3 and words[-1].text.lower() == "total"
    return row_label or cell_label or (Label.TOTAL if is_total_after_text else None)


def refine_label(label: Label, numbers: list[Number]) -> Label:
    amount = numbers[-1]
    if label == Label.ROUNDING and amount.paise > MIN_ROUNDED_TOTAL_PAISE:
        return Label.GRAND_TOTAL
    # Some tills print the total at the end of the item count's row.
    if (
        label == Label.COUNT
        and amount.is_money
        and (len(numbers) > 1 or amount.value > MAX_ITEM_COUNT)
    ):
        return Label.SUBTOTAL
    return label


def read_entry(row: Row) -> Entry | None:
    segments = split_segments(row)
    trailing_words = [] if segments[-1][1] else segments.pop()[0]
    if not segments:
        return None
    numbers = segments[-1][1]
    if len(numbers) > 1 and numbers[-2].is_money and not numbers[-1].is_money:
        numbers = numbers[:-1]
    trailing_text = join_text(trailing_words).lower()
    is_sentence = len(trailing_text) > 2 and trailing_text != "only" and not numbers[-1].is_money
    if is_sentence or trailing_text in NON_AMOUNT_SUFFIXES:
        return None
    for words, _ in reversed(segments[-2:]):
        if label := classify_words(words):
            # A count after a product's name belongs to that product.
            if label == Label.COUNT and not classify_words(segments[0][0]):
                return None
            return Entry(refine_label(label, numbers), numbers[-1])
    return None


def find_number_under(label_cell: Row, row: Row) -> Number | None:
    cells = (cell for cell in row.cells if cell.overlaps_horizontally(label_cell))
    return next(
        (cell.numbers[0] for cell in cells if len(cell.words) == len(cell.numbers) == 1), None
    )


def find_amount_below(label_cell: Row, label_row: Row, rows_below: list[Row]) -> Number | None:
    for offset, row in enumerate(rows_below):
        if row.center_y - label_cell.center_y > MAX_VERTICAL_OFFSET * label_cell.height:
            break
        if offset == 0 and len(row.words) == len(row.numbers) == 1:
            return row.numbers[0]
        number = find_number_under(label_cell, row)
        is_row_of_values = offset == 0 and len(row.cells) == len(label_row.cells)
        if number and (number.is_money or is_row_of_values):
            return number
    return None


def is_column_title(label_cell: Row, label_row: Row, rows_below: list[Row]) -> bool:
    """Whether the label heads a table of several amounts, such as those of earlier months."""
    table_rows = [row for row in rows_below[:2] if len(row.cells) == len(label_row.cells) > 1]
    return sum(bool(find_number_under(label_cell, row)) for row in table_rows) > 1


def read_stacked_entries(row: Row, rows_below: list[Row]) -> list[Entry]:
    """Read totals printed under their labels, as on utility bills."""
    return [
        Entry(label, number)
        for cell in row.cells
        if (label := classify_label(cell.text))
        and label in (TOTAL_LABELS if len(row.cells) == 1 else {Label.GRAND_TOTAL})
        and not is_column_title(cell, row, rows_below)
        and (number := find_amount_below(cell, row, rows_below))
    ]


def read_entries(rows: list[Row]) -> list[Entry]:
    entries: list[Entry] = []
    for index, row in enumerate(rows):
        if entry := read_entry(row):
            entries.append(entry)
        elif stacked := read_stacked_entries(row, rows[index + 1 : index + 1 + MAX_ROW_OFFSET]):
            entries += stacked
        elif row.numbers and row.numbers[-1].is_money and row.numbers[-1].word is row.words[-1]:
            amount = row.numbers[-1]
            entries.append(Entry(Label.DISCOUNT if amount.is_negative else Label.UNKNOWN, amount))
    return entries
