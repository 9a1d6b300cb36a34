"""Finds the known tokens that a truncated, abbreviated, mistyped or misread token may stand for."""

import re
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA, LCSseq

OCR_SIMILARITY = 0.97
TRUNCATION_SIMILARITY = 0.92
ABBREVIATION_SIMILARITY = 0.93
SIMILARITY_BY_EDIT_DISTANCE = {1: 0.88, 2: 0.82}
MIN_TOKEN_LENGTH = 3
MIN_LENGTH_FOR_ONE_EDIT = 5
MIN_LENGTH_FOR_TWO_EDITS = 9
OCR_CONFUSIONS = str.maketrans("01i586", "ollsbg")
LAST_CODE_POINT = "\U0010ffff"


def get_ocr_key(token: str) -> str:
    """Return a key that is equal for tokens that look alike in print."""
    return token.replace("rn", "m").translate(OCR_CONFUSIONS)


def get_consonant_key(token: str) -> str:
    """Return `token` without repeated letters and inner vowels, as tills abbreviate it."""
    return re.sub(r"(.)\1+", r"\1", token[0] + re.sub("[aeiou]", "", token[1:]))


class SpellingIndex:
    def __init__(self, tokens: Iterable[str]) -> None:
        self.sorted_tokens = sorted(tokens)
        self.tokens_by_ocr_key = defaultdict(list)
        self.tokens_by_consonant_key = defaultdict(list)
        for token in self.sorted_tokens:
            self.tokens_by_ocr_key[get_ocr_key(token)].append(token)
            self.tokens_by_consonant_key[get_consonant_key(token)].append(token)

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
        return {
            neighbour: SIMILARITY_BY_EDIT_DISTANCE[int(distance)]
            for neighbour, distance, _ in neighbours
        }

    def find_corrections(self, token: str) -> dict[str, float]:
        """Return a similarity below 1 for each correction of `token`, which is not in the index."""
        if len(token) < MIN_TOKEN_LENGTH or token.isdigit():
            return {}
        if misread_tokens := self.tokens_by_ocr_key.get(get_ocr_key(token)):
            return dict.fromkeys(misread_tokens, OCR_SIMILARITY)
        corrections = self.find_edits(token)
        corrections |= dict.fromkeys(self.find_completions(token), TRUNCATION_SIMILARITY)
        for expansion in self.tokens_by_consonant_key.get(get_consonant_key(token), []):
            if LCSseq.similarity(token, expansion) == len(token):
                corrections[expansion] = ABBREVIATION_SIMILARITY
        return corrections
