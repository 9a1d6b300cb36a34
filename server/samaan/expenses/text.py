import unicodedata

# Letters, marks (such as Devanagari vowel signs) and numbers.
SIGNIFICANT_UNICODE_CATEGORIES = ("L", "M", "N")


def normalize_store(store: str) -> str:
    """Return `store` without case, spaces and punctuation, so that "D-Mart" equals "DMART"."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", store).casefold()
        if unicodedata.category(character).startswith(SIGNIFICANT_UNICODE_CATEGORIES)
    )


def build_search_text(*texts: str) -> str:
    return " ".join(texts).casefold()
