"""Corrects misread words against a small vocabulary."""

import re
from collections.abc import Sequence

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

# Latin letters and the Indic scripts, whose vowel signs `\w` excludes.
LETTERS_PATTERN = re.compile(r"[a-z\u00c0-\u024f\u0900-\u0963\u0970-\u0dff]+", re.IGNORECASE)
# A digit among the letters of a word: "CG5T", "8ill", "Tota1".
MISREAD_LETTER_PATTERN = re.compile(
    r"\b[01568](?=[a-z]{3})|(?<=[a-z])[01568](?=[a-z])|(?<=[a-z]{3})[01](?![\w.,%])", re.IGNORECASE
)
LETTER_BY_LOOKALIKE = {"0": "o", "1": "l", "5": "s", "6": "g", "8": "b"}
# Faded print loses the tops of letters: "IUIAL".
MISREAD_TOTAL_PATTERN = re.compile(r"(?:\b|(?<=sub))[til][ou][til]a[li]\b", re.IGNORECASE)
MIN_LENGTH_FOR_ONE_EDIT = 5
MIN_LENGTH_FOR_TWO_EDITS = 8


def split_letters(text: str) -> list[str]:
    return LETTERS_PATTERN.findall(text.lower())


def restore_letters(text: str) -> str:
    text = MISREAD_LETTER_PATTERN.sub(lambda match: LETTER_BY_LOOKALIKE[match.group()], text)
    return MISREAD_TOTAL_PATTERN.sub("total", text)


def correct_spelling(token: str, vocabulary: Sequence[str]) -> str:
    """Return the nearest word of `vocabulary`, or `token` when none is near enough."""
    if token in vocabulary or len(token) < MIN_LENGTH_FOR_ONE_EDIT - 1:
        return token
    for word, distance, _ in process.extract(
        token, vocabulary, scorer=Levenshtein.distance, score_cutoff=2
    ):
        min_length = MIN_LENGTH_FOR_ONE_EDIT if distance == 1 else MIN_LENGTH_FOR_TWO_EDITS
        if len(word) >= min_length:
            return word
    return token
