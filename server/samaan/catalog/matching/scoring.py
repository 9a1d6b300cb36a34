"""Scores one candidate against the terms of a query, from 0 to 1."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from samaan.catalog.matching.lexicon import Role
from samaan.catalog.matching.query import FORM_ROLES, Term

CONFLICT_FACTOR = 0.75
UNMATCHED_BRAND_FACTOR = 0.15
FLAVOUR_FACTOR = 0.4


@dataclass(frozen=True, slots=True)
class Profile:
    """A tokenised candidate."""

    # For each name, every token with its share of that name's weight.
    names: tuple[tuple[tuple[str, float], ...], ...]
    # The tokens of all its names and of its generic candidate's names.
    tokens: frozenset[str]
    has_brand: bool
    has_flavours: bool


def is_conflict(term: Term, profile: Profile) -> bool:
    """Return whether `term`, which `profile` lacks, names a different product."""
    if term.role is Role.BRAND:
        return profile.has_brand
    if profile.has_flavours:
        return False
    return term.role in FORM_ROLES or (term.role is Role.NOUN and not term.is_in_subtitle)


def get_query_coverage(terms: Sequence[Term], profile: Profile) -> float:
    matched_weight = unmatched_weight = 0.0
    has_conflict = False
    for term in terms:
        if not profile.tokens.isdisjoint(term.readings):
            matched_weight += term.weight
            continue
        has_conflict = has_conflict or is_conflict(term, profile)
        unmatched_weight += term.weight * (UNMATCHED_BRAND_FACTOR if term.role is Role.BRAND else 1)
    coverage = matched_weight / (matched_weight + unmatched_weight)
    return coverage * CONFLICT_FACTOR if has_conflict else coverage


def get_name_coverage(similarity_by_token: Mapping[str, float], profile: Profile) -> float:
    return max(
        sum(share * similarity_by_token.get(token, 0) for token, share in name)
        * (1 if all(token in similarity_by_token for token, _ in name) else CONFLICT_FACTOR)
        for name in profile.names
    )
