"""Splits a product name into normalised tokens."""

import re
import tomllib
import unicodedata
from functools import cache, lru_cache

from samaan.catalog.pack_size import remove_pack_size
from samaan.catalog.product_files import DATA_DIRECTORY

Phrase = tuple[str, ...]

MAX_TEXT_LENGTH = 300
# \w excludes the vowel signs of Indic scripts, which U+0900 to U+0DFF contains.
WORD_PATTERN = re.compile(r"(?:[^\W_]|[\u0900-\u0963\u0970-\u0dff])+")
# Apostrophes, Latin diacritics, the nukta and zero-width joiners.
IGNORED_CHARACTER_PATTERN = re.compile(r"['’`\u0300-\u036f\u093c\u200c\u200d]")
PRICE_PATTERN = re.compile(r"\b(?:rs|mrp|hsn)[\s.:-]*\d+")
# "Sugar free" and "no onion" name what the product does not contain. "Zero" is kept,
# because it tells Coke Zero from Coke.
NEGATION_PATTERN = re.compile(
    r"(?:\bno|\bwithout|(?<=zero))(?: added)? "
    r"(?:sugar|maida|onion|garlic|palm oil|preservatives?)\b"
    r"|(?<=.)\b(?:sugar|gluten|grain|pesticide|chemical|alcohol|oil|soap|dairy|sulphur)"
    r"[ -](?:free|less)\b"
)
BRACKETED_TEXT_PATTERN = re.compile(r"\([^()]*\)")
SEGMENT_SEPARATOR_PATTERN = re.compile(r"[(),|\[\]/]|\s[-–]|[-–]\s")
REMARK_PATTERN = re.compile(r"\s(?:with|for|by|in(?! \d))\s.*")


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
    name = IGNORED_CHARACTER_PATTERN.sub("", name.casefold())
    return NEGATION_PATTERN.sub(" ", PRICE_PATTERN.sub(" ", name))


def normalize_word(word: str) -> list[str]:
    spellings = read_spellings()
    standard_words = spellings.get(word, spellings.get(remove_plural_suffix(word), [word]))
    return [remove_plural_suffix(standard_word) for standard_word in standard_words]


def tokenize_folded_text(text: str) -> Phrase:
    return tuple(token for word in split_words(text) for token in normalize_word(word))


def split_segments(text: str) -> tuple[list[Phrase], Phrase]:
    """Return the segments of a title, bracketed ones last, and its closing remark.

    "Ginger (Adrak) Tea - Strong with Tulsi" gives [ginger tea, strong, adrak] and "tulsi".
    """
    text = fold_text(text)
    bracketed_parts = BRACKETED_TEXT_PATTERN.findall(text)
    text = BRACKETED_TEXT_PATTERN.sub(" ", text)
    remark = "".join(REMARK_PATTERN.findall(text))
    parts = SEGMENT_SEPARATOR_PATTERN.split(text.removesuffix(remark)) + bracketed_parts
    return list(filter(None, map(tokenize_folded_text, parts))), tokenize_folded_text(remark)


@lru_cache(maxsize=8192)
def split_tokens(text: str) -> Phrase:
    return tokenize_folded_text(fold_text(text))


def normalize_name(name: str) -> str:
    """Return a key that is equal for names that differ only in case, spelling or pack size."""
    return " ".join(dict.fromkeys(split_tokens(name)))
