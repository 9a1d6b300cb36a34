"""Cleans the words of one row, so that each number is exactly one word."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import replace

from samaan.bills.parser.numbers import CURRENCY, parse_number
from samaan.bills.parser.words import Word

# The OCR model writes CJK characters for "₹", icons and scripts that it does not know.
CJK = r"\u2e80-\ua4cf\uac00-\ud7af"
MISREAD_RUPEE_SIGN_PATTERN = re.compile(rf"[{CJK}](?=\d)")
NOISE_PATTERN = re.compile(
    rf"[{CJK}\u200b-\u200f\u2022\u2190-\u2bff\ufe00-\uffff\U0001f000-\U0001ffff·~]"
    r"|[.*_=-]{3,}|^[*_]+(?=.)|(?<=.)[*_]+$"
)
BOUNDARY_PATTERN = re.compile(
    r"""
    (?<=[a-z.)][:=]) (?=₹?\d|rs)                          # Total:120
    | (?<=[a-z.)]:-) (?=₹?\d|rs)                          # Total:-120
    | (?<=[\w)]) (?=₹\d)                                  # ₹60₹54
    | (?<=\d\.\d\d) (?=\d+\.\d\d$)                        # 60.00120.00
    | (?<=\d\.00) (?=[1-9]\d{2,3}$)                       # 564.00715
    | (?<=[a-z]{3}) (?<!inr) (?=\d+\.\d\d$)               # Total570.00
    | (?<=[\dglm]) (?=[x*@]₹?\d+(?:\.\d+)?$)              # 3x8.00, 400gx1
    | (?<=[\dglm][x*@]) (?=\d+(?:\.\d+)?$)
    | (?<=^ml) (?=x$)
    | (?<=^x) (?=\d{1,3}(?:\.\d+)?$) | (?<=[\dg]) (?=x$)  # x2, 2x
    """,
    re.IGNORECASE | re.VERBOSE,
)
CURRENCY_PREFIX_PATTERN = re.compile(rf"[-+:]?{CURRENCY}", re.IGNORECASE)
CURRENCY_SUFFIX_PATTERN = re.compile(r"/[-=]?|rs\.?|inr|rupees?|rupaye|₹|रु\S*", re.IGNORECASE)
SPLIT_DECIMAL_PATTERN = re.compile(r"(₹?[\d,]+)(?:\. (\d\d)| \.(\d\d)| ([0o]{2}))", re.IGNORECASE)
MAX_WORD_LENGTH = 120
PLAIN_SIGNS = str.maketrans("×−–—’", "x---'")


def split_word(word: Word) -> Iterator[Word]:
    text = unicodedata.normalize("NFKC", word.text)[:MAX_WORD_LENGTH]
    text = text.replace("⁄", "/").translate(PLAIN_SIGNS)
    text = NOISE_PATTERN.sub(" ", MISREAD_RUPEE_SIGN_PATTERN.sub("₹", text))
    text = BOUNDARY_PATTERN.sub(" ", text)
    for match in re.finditer(r"\S+", text):
        character_width = word.width / len(text)
        left, right = (word.left + index * character_width for index in match.span())
        yield Word(match.group(), left, word.top, right, word.bottom, word.confidence)


def join_number_parts(first: Word, second: Word, *, is_last: bool) -> str | None:
    """Return the text of the one number that two adjacent words form, if they do."""
    if CURRENCY_PREFIX_PATTERN.fullmatch(first.text) and second.text[0].isdigit():
        return f"{'-' if first.text.startswith('-') else ''}₹{second.text}"
    is_suffix = CURRENCY_SUFFIX_PATTERN.fullmatch(second.text) and (is_last or "-" in second.text)
    if is_suffix and parse_number(first):
        return first.text if "/" in first.text else f"{first.text}/-"
    if match := SPLIT_DECIMAL_PATTERN.fullmatch(f"{first.text} {second.text}"):
        return f"{match[1]}.{match[2] or match[3] or '00'}"
    return None


def clean_words(words: list[Word]) -> list[Word]:
    parts = [part for word in words for part in split_word(word)]
    cleaned_words: list[Word] = []
    for part in parts:
        previous = cleaned_words[-1] if cleaned_words else None
        if previous and (text := join_number_parts(previous, part, is_last=part is parts[-1])):
            confidence = min(previous.confidence, part.confidence)
            cleaned_words[-1] = replace(part, text=text, left=previous.left, confidence=confidence)
        else:
            cleaned_words.append(part)
    return cleaned_words
