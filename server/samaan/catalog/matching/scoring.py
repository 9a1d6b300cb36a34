"""Scores one name of a candidate against the terms of a query, from 0 to 1."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from samaan.catalog.matching.completion import PREFIX_SIMILARITY
from samaan.catalog.matching.lexicon import Role
from samaan.catalog.matching.query import (
    DECISIVE_ROLES,
    DEPENDENT_FORMS,
    FORM_ROLES,
    Position,
    Term,
)

# Below the match threshold, so that one conflict or one missing word prevents a match.
CONFLICT_FACTOR = 0.75
UNMATCHED_BRAND_FACTOR = 0.1
FLAVOUR_FACTOR = 0.4
SYNONYM_FACTOR = 0.93
WORD_ORDER_FACTOR = 0.997
SEARCH_ALIAS_FACTOR = 0.95
SEARCH_ALIAS_PREFIX_FACTOR = 0.88
SEARCH_SYNONYM_SIMILARITY = 0.6
SEARCH_COVERAGE_WEIGHT = 0.15
# Alone, each names the usual product of its kind. With any other word it names another: argan oil.
BROAD_NOUNS = frozenset(
    {"achar", "balm", "batter", "battery", "bean", "beverage", "bleach", "bulb", "bun", "chana"}
    | {"chip", "chutney", "cleaner", "cleanser", "coil", "corn", "crisp", "dip", "drink"}
    | {"essence", "freshener", "glove", "glucose", "juice", "keema", "keerai", "ladoo", "malt"}
    | {"masala", "melon", "millet", "mixer", "napkin", "nut", "oil", "pad", "paratha", "pepper"}
    | {"pickle", "sauce", "scrubber", "seasoning", "snack", "soda", "spf", "spice", "sponge"}
    | {"sprout", "syrup", "vegetable", "water", "wax", "wipe", "yam"}
)
# Each makes a branded product a separate one: Pepsi Zero is not Pepsi.
VARIANT_WORDS = frozenset({"diet", "junior", "kid", "lite", "protein", "women", "zero"})


@dataclass(frozen=True, slots=True)
class Profile:
    """What all the names of one candidate have in common."""

    candidate_index: int
    # The tokens of all its names and of its generic candidate's names.
    tokens: frozenset[str]
    has_brand: bool
    has_flavours: bool


@dataclass(frozen=True, slots=True, eq=False)
class IndexedName:
    profile: Profile
    # Each token's share of the name's weight, in the name's order.
    share_by_token: dict[str, float]
    required_tokens: frozenset[str]
    is_alias: bool
    # A branded alias that only omits words of the display name: "Colgate", "Dettol Liquid".
    is_short_name: bool


def may_name_sibling_product(term: Term, name: IndexedName) -> bool:
    """Return whether `term` may name another product of the candidate's brand."""
    if term.token in VARIANT_WORDS:
        return True
    return name.is_short_name and term.is_unknown_word and term.position is not Position.SUBTITLE


def is_conflict(term: Term, name: IndexedName) -> bool:
    """Return whether `term`, which the candidate lacks, makes the query a different product."""
    profile = name.profile
    if term.token in DEPENDENT_FORMS and term.position is Position.AFTER_HEAD:
        # Masala noodles are noodles, but noodles masala is not.
        return True
    if term.token == "flavour" and term.position is Position.AFTER_HEAD:
        # Mango flavour is not mango.
        return not (profile.has_brand or profile.has_flavours)
    if term.role is Role.DESCRIPTOR or term.position is Position.REMARK:
        return False
    if term.role is Role.BRAND:
        return profile.has_brand
    if name.required_tokens <= BROAD_NOUNS:
        return True
    if profile.has_brand and may_name_sibling_product(term, name):
        return True
    if profile.has_flavours:
        return term.role in DECISIVE_ROLES
    if term.role is Role.UNKNOWN:
        # It may be the real head noun, as in "onion chopper".
        return term.position is Position.AFTER_HEAD and not profile.has_brand
    if term.role is Role.NOUN:
        return term.position is not Position.SUBTITLE
    return term.role in FORM_ROLES


def get_unmatched_weight(term: Term, profile: Profile) -> float:
    if term.role is Role.BRAND:
        return term.weight * UNMATCHED_BRAND_FACTOR
    return term.weight * FLAVOUR_FACTOR if profile.has_flavours else term.weight


def get_query_coverage(name: IndexedName, terms: Sequence[Term]) -> float:
    """Return the share of the query's weight that `name` and its synonyms account for."""
    matched_weight = total_weight = 0.0
    factor = 1.0
    matched_terms = []
    for term in terms:
        if not term.readings.keys().isdisjoint(name.share_by_token):
            matched_weight += term.weight
            total_weight += term.weight
            matched_terms.append(term)
        elif not name.profile.tokens.isdisjoint(term.readings):
            matched_weight += term.weight * SYNONYM_FACTOR
            total_weight += term.weight
        elif is_conflict(term, name):
            factor = CONFLICT_FACTOR
            total_weight += term.weight
        else:
            total_weight += get_unmatched_weight(term, name.profile)
    # Only word order tells "tea masala" from "masala tea".
    if next(iter(name.share_by_token)) not in matched_terms[0].readings:
        factor *= WORD_ORDER_FACTOR
    return factor * matched_weight / total_weight


def get_name_coverage(name: IndexedName, similarity_by_token: Mapping[str, float]) -> float:
    """Return the share of the weight of `name` that the query contains."""
    coverage = 0.0
    for token, share in name.share_by_token.items():
        coverage += share * similarity_by_token.get(token, 0)
    is_complete = similarity_by_token.keys() >= name.required_tokens
    return coverage if is_complete else coverage * CONFLICT_FACTOR


def get_search_score(name: IndexedName, terms: Sequence[Term]) -> float:
    """Return 0 unless the candidate has every term. Words not yet typed cost little."""
    similarities = []
    for term in terms:
        similarity = max(term.readings.get(token, 0) for token in name.share_by_token)
        if similarity or not name.profile.tokens.isdisjoint(term.readings):
            similarities.append(similarity or SEARCH_SYNONYM_SIMILARITY)
        elif term.role is not Role.DESCRIPTOR or len(term.readings) > 1:
            return 0
    score = sum(similarities) / len(similarities)
    if name.is_alias:
        score *= SEARCH_ALIAS_FACTOR if score > PREFIX_SIMILARITY else SEARCH_ALIAS_PREFIX_FACTOR
    untyped_share = max(0, 1 - len(similarities) / len(name.share_by_token))
    return score * (1 - SEARCH_COVERAGE_WEIGHT * untyped_share)
