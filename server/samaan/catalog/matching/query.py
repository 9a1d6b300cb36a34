"""Turns the name to be matched into weighted terms."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto
from itertools import chain, takewhile

from samaan.catalog.matching.lexicon import Lexicon, Role, join_compounds
from samaan.catalog.matching.spelling import (
    AMBIGUOUS_SIMILARITY,
    MIN_TOKEN_LENGTH,
    MIN_UNAMBIGUOUS_LENGTH,
    SpellingIndex,
)
from samaan.catalog.matching.tokens import (
    MAX_TEXT_LENGTH,
    Phrase,
    normalize_word,
    split_segments,
    split_tokens,
)

WEIGHT_BY_ROLE = {
    Role.FLAVOURED_FORM: 3.0,
    Role.PREPARED_FORM: 2.5,
    Role.BASIC_FORM: 1.3,
    Role.NOUN: 1.0,
    Role.BRAND: 1.0,
    Role.MODIFIER: 0.4,
    Role.UNKNOWN: 0.26,
    Role.DESCRIPTOR: 0.03,
}
DECISIVE_ROLES = frozenset({Role.FLAVOURED_FORM, Role.PREPARED_FORM})
FORM_ROLES = DECISIVE_ROLES | {Role.BASIC_FORM}
NOUN_ROLES = FORM_ROLES | {Role.NOUN}
# Forms that name no product without an ingredient, which follows in "Powder - Chilli".
DEPENDENT_FORMS = frozenset({"flour", "masala", "mix", "oil", "paste", "powder", "premix"})


class Position(Enum):
    """Where a term is, relative to the head noun: the word that names the product."""

    BEFORE_HEAD = auto()
    HEAD = auto()
    AFTER_HEAD = auto()
    SUBTITLE = auto()
    REMARK = auto()


WEIGHT_FACTOR_BY_POSITION = {Position.HEAD: 1.5, Position.SUBTITLE: 0.4, Position.REMARK: 0.08}


@dataclass(slots=True)
class Term:
    token: str
    # Each known token that this term may stand for, with its similarity.
    readings: dict[str, float]
    role: Role
    weight: float
    position: Position = Position.BEFORE_HEAD

    @property
    def is_unknown_word(self) -> bool:
        """Shorter unknown tokens are usually till codes, such as "tp" or "fcm"."""
        return self.role is Role.UNKNOWN and len(self.token) >= MIN_UNAMBIGUOUS_LENGTH


def set_position(terms: Iterable[Term], position: Position) -> None:
    for term in terms:
        term.position = position
        term.weight *= WEIGHT_FACTOR_BY_POSITION.get(position, 1)


def find_head_index(terms: list[Term]) -> int | None:
    for roles in (DECISIVE_ROLES, NOUN_ROLES):
        if indexes := [index for index, term in enumerate(terms) if term.role in roles]:
            return indexes[-1]
    return None


def assign_positions(segments: list[list[Term]]) -> None:
    """The first segment with a noun has the head, the next is the subtitle, the rest remarks."""
    for segment_index, terms in enumerate(segments):
        head_index = find_head_index(terms)
        if head_index is None:
            continue
        set_position([terms[head_index]], Position.HEAD)
        set_position(terms[head_index + 1 :], Position.AFTER_HEAD)
        later_segments = segments[segment_index + 1 :]
        if not {term.token for term in terms if term.role in NOUN_ROLES} <= DEPENDENT_FORMS:
            set_position(chain.from_iterable(later_segments[:1]), Position.SUBTITLE)
        set_position(chain.from_iterable(later_segments[1:]), Position.REMARK)
        return


class QueryParser:
    def __init__(self, lexicon: Lexicon, candidate_tokens: Iterable[str]) -> None:
        self.lexicon = lexicon
        self.extra_tokens = set(candidate_tokens).difference(lexicon.role_by_token)
        self.spelling_indexes = (lexicon.spelling_index, SpellingIndex(self.extra_tokens))

    def is_known(self, token: str) -> bool:
        return token in self.lexicon.role_by_token or token in self.extra_tokens

    def find_readings(self, token: str) -> dict[str, float]:
        # A known word is never corrected, so butter does not become batter or buttermilk.
        if self.is_known(token):
            return {token: 1.0}
        return {
            correction: similarity
            for spelling_index in self.spelling_indexes
            for correction, similarity in spelling_index.find_corrections(token).items()
            if not self.lexicon.is_only_first_word(token, correction)
        }

    def split_joined_token(self, token: str) -> list[str]:
        """Restore the space that OCR dropped from a token such as "toordal"."""
        if self.is_known(token):
            return [token]
        for index in range(len(token) - MIN_TOKEN_LENGTH, MIN_TOKEN_LENGTH - 1, -1):
            parts = [*normalize_word(token[:index]), *normalize_word(token[index:])]
            if len(parts) > 1 and all(map(self.is_known, parts)) and not self.find_readings(token):
                return parts
        return [token]

    def join_split_tokens(self, tokens: Iterable[str]) -> list[str]:
        """Join a word written with a space ("peerkan gai") or a truncated compound ("good kni")."""
        joined_tokens: list[str] = []
        for token in tokens:
            is_fragment = len(token) >= MIN_TOKEN_LENGTH and not self.is_known(token)
            prefix = "".join(joined_tokens[-1:]) + token
            if (
                joined_tokens
                and is_fragment
                and self.lexicon.spelling_index.find_completions(prefix)
            ):
                joined_tokens[-1] = prefix
            else:
                joined_tokens.append(token)
        return joined_tokens

    def create_term(self, token: str) -> Term:
        readings = self.find_readings(token)
        best_similarity = max(readings.values(), default=0)
        roles = {
            self.lexicon.get_role(reading)
            for reading, similarity in readings.items()
            if similarity == best_similarity > AMBIGUOUS_SIMILARITY
        }
        default_role = self.lexicon.get_role(token)
        role = min(sorted(roles), key=WEIGHT_BY_ROLE.__getitem__, default=default_role)
        return Term(token, readings, role, WEIGHT_BY_ROLE[role])

    def parse_segment(self, segment: Phrase) -> list[Term]:
        parts = tuple(part for token in segment for part in self.split_joined_token(token))
        tokens = self.join_split_tokens(join_compounds(parts, self.lexicon.compounds))
        return [self.create_term(token) for token in tokens]

    def starts_with_brand(self, text: str) -> bool:
        tokens = join_compounds(split_tokens(text), self.lexicon.compounds)
        return bool(tokens) and self.lexicon.get_role(tokens[0]) is Role.BRAND

    def remove_later_products(self, text: str) -> str:
        """Return the first product of a combo: the text before " + " or " & BRAND"."""
        first_part, *later_parts = text[:MAX_TEXT_LENGTH].partition(" + ")[0].split(" & ")
        own_parts = takewhile(lambda part: not self.starts_with_brand(part), later_parts)
        return " & ".join([first_part, *own_parts])

    def parse_terms(self, text: str) -> list[Term]:
        """Return one term for each distinct token of `text`."""
        phrases, remark = split_segments(self.remove_later_products(text))
        segments = [self.parse_segment(phrase) for phrase in phrases]
        assign_positions(segments)
        remark_terms = self.parse_segment(remark)
        set_position(remark_terms, Position.REMARK)
        term_by_token: dict[str, Term] = {}
        for term in chain(*segments, remark_terms):
            if term.position is Position.HEAD or term.token not in term_by_token:
                term_by_token[term.token] = term
        return list(term_by_token.values())
