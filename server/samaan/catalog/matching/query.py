"""Turns the name to be matched into weighted terms."""

from collections.abc import Set
from dataclasses import dataclass

from samaan.catalog.matching.lexicon import Lexicon, Role, join_compounds
from samaan.catalog.matching.spelling import SpellingIndex
from samaan.catalog.matching.tokens import normalize_word, split_segments

WEIGHT_BY_ROLE = {
    Role.FLAVOURED_FORM: 3.0,
    Role.PREPARED_FORM: 2.5,
    Role.BASIC_FORM: 1.3,
    Role.NOUN: 1.0,
    Role.MODIFIER: 0.45,
    Role.UNKNOWN: 0.3,
    Role.BRAND: 0.6,
    Role.DESCRIPTOR: 0.03,
}
FORM_ROLES = (Role.FLAVOURED_FORM, Role.PREPARED_FORM, Role.BASIC_FORM)
NOUN_ROLES = (*FORM_ROLES, Role.NOUN)
HEAD_NOUN_FACTOR = 1.5
SUBTITLE_FACTOR = 0.4
MIN_SPLIT_LENGTH = 3


@dataclass(slots=True)
class Term:
    token: str
    # Each known token that this term may stand for, with its similarity.
    readings: dict[str, float]
    role: Role
    weight: float
    is_in_subtitle: bool = False
    is_after_head_noun: bool = False


class QueryParser:
    def __init__(self, lexicon: Lexicon, candidate_tokens: Set[str]) -> None:
        self.lexicon = lexicon
        self.extra_tokens = {
            token for token in candidate_tokens if token not in lexicon.role_by_token
        }
        self.spelling_indexes = (lexicon.spelling_index, SpellingIndex(self.extra_tokens))

    def is_known(self, token: str) -> bool:
        return token in self.lexicon.role_by_token or token in self.extra_tokens

    def split_joined_token(self, token: str) -> list[str]:
        """Restore the space that OCR dropped from a token such as "toordal"."""
        if self.is_known(token):
            return [token]
        for index in range(len(token) - MIN_SPLIT_LENGTH, MIN_SPLIT_LENGTH - 1, -1):
            parts = [*normalize_word(token[:index]), *normalize_word(token[index:])]
            if parts and all(map(self.is_known, parts)):
                return parts
        return [token]

    def create_term(self, token: str) -> Term:
        readings = {token: 1.0} if self.is_known(token) else {}
        if not readings:
            for spelling_index in self.spelling_indexes:
                readings |= spelling_index.find_corrections(token)
        # An ambiguous token takes the role of its readings only if they agree on one.
        roles = {self.lexicon.get_role(reading) for reading in readings}
        role = roles.pop() if len(roles) == 1 else self.lexicon.get_role(token)
        return Term(token, readings, role, WEIGHT_BY_ROLE[role])

    def parse_terms(self, text: str) -> list[Term]:
        """The head noun is the last noun of the first segment with one; the subtitle follows it."""
        term_by_token: dict[str, Term] = {}
        has_head_noun = False
        for segment in split_segments(text):
            tokens = tuple(part for token in segment for part in self.split_joined_token(token))
            terms = list(map(self.create_term, join_compounds(tokens, self.lexicon.compounds)))
            noun_indexes = [index for index, term in enumerate(terms) if term.role in NOUN_ROLES]
            if has_head_noun:
                for term in terms:
                    term.is_in_subtitle = True
                    term.weight *= SUBTITLE_FACTOR
            elif noun_indexes:
                has_head_noun = True
                terms[noun_indexes[-1]].weight *= HEAD_NOUN_FACTOR
                for term in terms[noun_indexes[-1] + 1 :]:
                    term.is_after_head_noun = True
            for term in terms:
                term_by_token.setdefault(term.token, term)
        return list(term_by_token.values())
