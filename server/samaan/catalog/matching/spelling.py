"""Finds the known tokens that a truncated, abbreviated, mistyped or misread token may stand for."""

import re
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Callable, Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA, LCSseq

EQUIVALENT_SIMILARITY = 0.96
ABBREVIATION_SIMILARITY = 0.93
TRUNCATION_SIMILARITY = 0.92
# Below the match threshold: such a token needs other words to confirm it.
AMBIGUOUS_SIMILARITY = 0.75
SIMILARITY_BY_EDIT_DISTANCE = {1: 0.88, 2: 0.82}
MIN_TOKEN_LENGTH = 3
MIN_UNAMBIGUOUS_LENGTH = 4
MIN_LENGTH_FOR_ONE_EDIT = 5
MIN_LENGTH_FOR_TWO_EDITS = 9
OCR_CONFUSIONS = str.maketrans("01i586", "ollsbg")
TRANSLITERATIONS = {
    "ee": "i",
    "oo": "u",
    "w": "v",
    "zh": "l",
    "th": "t",
    "dh": "d",
    "bh": "b",
    "kh": "k",
    "sh": "s",
    "ph": "f",
}
TRANSLITERATION_PATTERN = re.compile("|".join(TRANSLITERATIONS))
REPEATED_LETTER_PATTERN = re.compile(r"(.)(?=\1)")
VOWEL_PATTERN = re.compile("[aeiou]")
LAST_CODE_POINT = "\U0010ffff"


def get_ocr_key(token: str) -> str:
    """Return a key that is equal for tokens that look alike in print."""
    return token.replace("rn", "m").translate(OCR_CONFUSIONS)


def get_phonetic_key(token: str) -> str:
    """Return a key that is equal for romanisations of one word, such as paneer and panir."""
    key = TRANSLITERATION_PATTERN.sub(lambda match: TRANSLITERATIONS[match[0]], token)
    return REPEATED_LETTER_PATTERN.sub("", key)


def get_consonant_key(token: str) -> str:
    """Return `token` without repeated letters and inner vowels, as tills abbreviate it."""
    return REPEATED_LETTER_PATTERN.sub("", token[0] + VOWEL_PATTERN.sub("", token[1:]))


def group_tokens(tokens: Iterable[str], get_key: Callable[[str], str]) -> dict[str, list[str]]:
    tokens_by_key = defaultdict(list)
    for token in tokens:
        tokens_by_key[get_key(token)].append(token)
    return tokens_by_key


class SpellingIndex:
    def __init__(self, tokens: Iterable[str]) -> None:
        self.sorted_tokens = sorted(tokens)
        self.tokens_by_ocr_key = group_tokens(self.sorted_tokens, get_ocr_key)
        self.tokens_by_phonetic_key = group_tokens(self.sorted_tokens, get_phonetic_key)
        self.tokens_by_consonant_key = group_tokens(self.sorted_tokens, get_consonant_key)

    def find_completions(self, prefix: str) -> list[str]:
        start_index = bisect_left(self.sorted_tokens, prefix)
        end_index = bisect_left(self.sorted_tokens, prefix + LAST_CODE_POINT)
        return self.sorted_tokens[start_index:end_index]

    def find_edits(self, token: str) -> dict[str, float]:
        if len(token) < MIN_LENGTH_FOR_ONE_EDIT:
            return {}
        neighbours = process.extract(
            token,
            self.find_completions(token[0]),
            scorer=OSA.distance,
            score_cutoff=2 if len(token) >= MIN_LENGTH_FOR_TWO_EDITS else 1,
        )
        # A short token with one letter replaced is usually another word: shade, shake.
        is_short = len(token) == MIN_LENGTH_FOR_ONE_EDIT
        return {
            neighbour: SIMILARITY_BY_EDIT_DISTANCE[int(distance)]
            for neighbour, distance, _ in neighbours
            if not is_short or get_consonant_key(neighbour) == get_consonant_key(token)
        }

    def find_expansions(self, token: str) -> dict[str, float]:
        expansions = dict.fromkeys(self.find_completions(token), TRUNCATION_SIMILARITY)
        if not VOWEL_PATTERN.search(token, 2):
            for expansion in self.tokens_by_consonant_key.get(get_consonant_key(token), []):
                if LCSseq.similarity(token, expansion) == len(token):
                    expansions[expansion] = ABBREVIATION_SIMILARITY
        # "mlk" can only be an abbreviation; "pot" and "cali" need not be.
        is_word_like = len(token) < MIN_UNAMBIGUOUS_LENGTH and VOWEL_PATTERN.search(token)
        return {
            expansion: AMBIGUOUS_SIMILARITY
            if is_word_like or len(expansion) > 2 * len(token)
            else similarity
            for expansion, similarity in expansions.items()
        }

    def find_corrections(self, token: str) -> dict[str, float]:
        """Return a similarity below 1 for each correction of `token`, which is not in the index."""
        if len(token) < MIN_TOKEN_LENGTH or token.isdigit():
            return {}
        equivalents = self.tokens_by_ocr_key.get(get_ocr_key(token), [])
        if len(token) >= MIN_UNAMBIGUOUS_LENGTH:
            equivalents = equivalents or self.tokens_by_phonetic_key.get(
                get_phonetic_key(token), []
            )
        return (
            self.find_edits(token)
            | self.find_expansions(token)
            | dict.fromkeys(equivalents, EQUIVALENT_SIMILARITY)
        )
