"""Splits a product name into normalised tokens."""

import re
import tomllib
import unicodedata
from functools import cache, lru_cache

from samaan.catalog.pack_size import remove_pack_size
from samaan.catalog.product_files import DATA_DIRECTORY

MAX_TEXT_LENGTH = 300
# \w excludes the vowel signs of Indic scripts, which U+0900 to U+0DFF contains.
WORD_PATTERN = re.compile(r"(?:[^\W_]|[\u0900-\u0963\u0970-\u0dff])+")
# Apostrophes, Latin diacritics, the nukta and zero-width joiners.
IGNORED_CHARACTER_PATTERN = re.compile(r"['’`\u0300-\u036f\u093c\u200c\u200d]")
PRICE_PATTERN = re.compile(r"\b(?:rs|mrp|hsn)[\s.:-]*\d+")
# "Sugar free" and "no onion" name what the product does not contain.
NEGATION_PATTERN = re.compile(
    r"\b(?:no|zero|without)(?: added)? (?:sugar|maida|onion|garlic|palm oil|preservatives?)\b"
    r"|(?<=.)\b(?:sugar|gluten|grain|pesticide|chemical|alcohol|oil|soap|dairy|sulphur)[ -]free\b"
)
SEGMENT_SEPARATOR_PATTERN = re.compile(r"[(),|\[\]/+]|\s[-–]|[-–]\s|\b(?:with|for|in)\b")


@cache
def read_spellings() -> dict[str, list[str]]:
    """Return the standard words for each abbreviation or variant spelling."""
    variants_by_text = tomllib.loads((DATA_DIRECTORY / "spellings.toml").read_text("utf-8"))
    return {
        variant: text.split()
        for text, variants in variants_by_text.items()
        for variant in variants.split()
    }


def remove_plural_suffix(word: str) -> str:
    if len(word) <= 3 or not word.endswith("s") or word.endswith("ss"):
        return word
    if word.endswith("rries"):
        return f"{word[:-3]}y"
    return word[:-2] if word.endswith(("toes", "goes", "ches", "shes", "xes")) else word[:-1]


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text)


def fold_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text[:MAX_TEXT_LENGTH])
    name = remove_pack_size(" ".join(decomposed_text.split()))
    return IGNORED_CHARACTER_PATTERN.sub("", name.casefold())


def normalize_word(word: str) -> list[str]:
    spellings = read_spellings()
    standard_words = spellings.get(word, spellings.get(remove_plural_suffix(word), [word]))
    return [remove_plural_suffix(standard_word) for standard_word in standard_words]


@lru_cache(maxsize=4096)
def split_segments(text: str) -> tuple[tuple[str, ...], ...]:
    """Return the tokens of each part of a title such as "Tea - Ginger (Adrak Chai)"."""
    text = NEGATION_PATTERN.sub(" ", PRICE_PATTERN.sub(" ", fold_text(text)))
    segments = (
        tuple(token for word in split_words(part) for token in normalize_word(word))
        for part in SEGMENT_SEPARATOR_PATTERN.split(text)
    )
    return tuple(segment for segment in segments if segment)


def split_tokens(text: str) -> tuple[str, ...]:
    return tuple(token for segment in split_segments(text) for token in segment)


def normalize_name(name: str) -> str:
    """Return a key that is equal for names that differ only in case, spelling or pack size."""
    return " ".join(dict.fromkeys(split_tokens(name)))
