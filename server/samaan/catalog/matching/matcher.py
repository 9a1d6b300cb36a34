"""Matches a name against any set of candidates: catalog products or a household's items."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from samaan.catalog.matching.lexicon import Role, get_lexicon, join_compounds
from samaan.catalog.matching.query import WEIGHT_BY_ROLE, QueryParser
from samaan.catalog.matching.scoring import Profile, get_name_coverage, get_query_coverage
from samaan.catalog.matching.tokens import split_tokens

MATCH_THRESHOLD = 0.8

Key = TypeVar("Key", bound=Hashable)


@dataclass(frozen=True)
class Candidate(Generic[Key]):
    key: Key
    # The display name, then its aliases.
    names: Sequence[str]
    brand: str = ""
    generic_key: Key | None = None


@dataclass(frozen=True)
class Match(Generic[Key]):
    key: Key
    score: float


def build_profile(candidate: Candidate[Key], generic_profile: Profile | None) -> Profile:
    lexicon = get_lexicon()
    names = []
    for name in candidate.names:
        name_tokens = join_compounds(split_tokens(name), lexicon.compounds)
        weights = {token: WEIGHT_BY_ROLE[lexicon.get_role(token)] for token in name_tokens}
        total_weight = sum(weights.values())
        names.append(tuple((token, weight / total_weight) for token, weight in weights.items()))
    tokens = frozenset(token for name in names for token, _ in name)
    if generic_profile:
        tokens |= generic_profile.tokens
    roles = {lexicon.get_role(token) for token in tokens}
    return Profile(tuple(names), tokens, bool(candidate.brand), Role.FLAVOURED_FORM in roles)


class Matcher(Generic[Key]):
    """Of candidates with equal scores, the earliest wins."""

    def __init__(self, candidates: Iterable[Candidate[Key]]) -> None:
        self.keys: list[Key] = []
        self.profiles: list[Profile] = []
        self.indexes_by_token: dict[str, set[int]] = defaultdict(set)
        profile_by_key: dict[Key | None, Profile] = {}
        for index, candidate in enumerate(candidates):
            profile = build_profile(candidate, profile_by_key.get(candidate.generic_key))
            profile_by_key[candidate.key] = profile
            self.keys.append(candidate.key)
            self.profiles.append(profile)
            for name in profile.names:
                for token, _ in name:
                    self.indexes_by_token[token].add(index)
        self.parser = QueryParser(get_lexicon(), self.indexes_by_token.keys())

    def search(self, text: str, limit: int) -> list[Match[Key]]:
        terms = self.parser.parse_terms(text)
        similarities = {token: value for term in terms for token, value in term.readings.items()}
        indexes = {
            index for token in similarities for index in self.indexes_by_token.get(token, ())
        }
        scores = {
            index: get_name_coverage(similarities, self.profiles[index])
            * get_query_coverage(terms, self.profiles[index])
            for index in indexes
        }
        ranking = sorted(scores, key=lambda index: (-scores[index], index))[:limit]
        return [Match(self.keys[index], round(scores[index], 3)) for index in ranking]

    def find_best_match(self, name: str) -> Match[Key] | None:
        """Return the best candidate at any score, or None if none shares a token with `name`."""
        return next(iter(self.search(name, 1)), None)
