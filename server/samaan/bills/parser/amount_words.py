"""Reads an amount in words: "Rupees One Hundred Twenty-Five and Fifty Paise Only"."""

from samaan.bills.parser.numbers import PAISE_PER_RUPEE
from samaan.bills.parser.rows import Row
from samaan.bills.parser.spelling import correct_spelling, split_letters

UNITS = """zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
fifteen sixteen seventeen eighteen nineteen"""
TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
VALUE_BY_WORD = {word: value for value, word in enumerate(UNITS.split())} | {
    word: 10 * value for value, word in enumerate(TENS.split(), start=2)
}
SCALE_BY_WORD = {"thousand": 1000, "lakh": 100_000, "lakhs": 100_000}
RUPEE_WORDS = {"rupee", "rupees"}
PAISE_WORDS = {"paisa", "paise"}
VOCABULARY = [
    *VALUE_BY_WORD,
    *SCALE_BY_WORD,
    *sorted(RUPEE_WORDS | PAISE_WORDS),
    "hundred",
    "point",
]
MAX_WORD_COUNT = 30


def evaluate_words(tokens: list[str]) -> int:
    total = group = 0
    for token in tokens:
        if token == "hundred":
            group = group % 100 * 100
        elif token in SCALE_BY_WORD:
            total, group = total + group * SCALE_BY_WORD[token], 0
        else:
            group += VALUE_BY_WORD.get(token, 0)
    return total + group


def parse_amount_words(tokens: list[str]) -> int:
    if "point" in tokens:
        index = tokens.index("point")
        values = [VALUE_BY_WORD[token] for token in tokens[index:] if token in VALUE_BY_WORD]
        is_digit_by_digit = bool(values) and values[0] < 10
        paise = 10 * values[0] + sum(values[1:2]) if is_digit_by_digit else sum(values)
        return PAISE_PER_RUPEE * evaluate_words(tokens[:index]) + paise
    separators = [index for index, token in enumerate(tokens) if token in {"and", *RUPEE_WORDS}]
    index = separators[-1] if separators and PAISE_WORDS & set(tokens) else len(tokens)
    return PAISE_PER_RUPEE * evaluate_words(tokens[:index]) + evaluate_words(tokens[index:])


def find_amount_in_words(rows: list[Row]) -> int | None:
    """Return the first amount written in words, in paise."""
    for row in rows:
        tokens = split_letters(row.text)[:MAX_WORD_COUNT]
        if not {"only", *RUPEE_WORDS} & set(tokens):
            continue
        if not row.is_exact and any(token in VALUE_BY_WORD for token in tokens):
            tokens = [correct_spelling(token, VOCABULARY) for token in tokens]
        # "Exchange within seven days only" is not an amount.
        is_amount = RUPEE_WORDS & set(tokens) or tokens[tokens.index("only") - 1] in VOCABULARY
        if is_amount and (paise := parse_amount_words(tokens)):
            return paise
    return None
