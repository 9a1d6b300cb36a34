"""Matches a name against any set of candidates: catalog products or a household's items."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from samaan.catalog.matching.completion import parse_incomplete_terms
from samaan.catalog.matching.lexicon import Role, get_lexicon, join_compounds
from samaan.catalog.matching.query import WEIGHT_BY_ROLE, QueryParser, Term
from samaan.catalog.matching.scoring import (
    IndexedName,
    Profile,
    get_name_coverage,
    get_query_coverage,
    get_search_score,
)
from samaan.catalog.matching.tokens import split_tokens

MATCH_THRESHOLD = 0.8
MIN_SEARCH_SCORE = 0.4

Key = TypeVar("Key", bound=Hashable)


@dataclass(frozen=True)
class Candidate(Generic[Key]):
    key: Key
    # The display name, then its aliases.
    names: Sequence[str]
    brand: str = ""
    # An earlier candidate whose words also describe this one.
    generic_key: Key | None = None


@dataclass(frozen=True)
class Match(Generic[Key]):
    key: Key
    score: float


class Matcher(Generic[Key]):
    """An inverted index of candidates. Of those with equal scores, the earliest wins."""

    def __init__(self, candidates: Iterable[Candidate[Key]]) -> None:
        self.lexicon = get_lexicon()
        self.keys: list[Key] = []
        self.profile_by_key: dict[Key | None, Profile] = {}
        self.names_by_token: dict[str, list[IndexedName]] = defaultdict(list)
        for candidate in candidates:
            self.add_candidate(candidate)
        self.parser = QueryParser(self.lexicon, self.names_by_token)

    def get_roles(self, name: str) -> dict[str, Role]:
        tokens = join_compounds(split_tokens(name), self.lexicon.compounds)
        return {token: self.lexicon.get_role(token) for token in tokens}

    def add_candidate(self, candidate: Candidate[Key]) -> None:
        names = [self.get_roles(name) for name in candidate.names]
        brand_tokens = frozenset(self.get_roles(candidate.brand))
        tokens = brand_tokens.union(*names)
        has_flavours = Role.FLAVOURED_FORM in names[0].values()
        if generic_profile := self.profile_by_key.get(candidate.generic_key):
            tokens |= generic_profile.tokens
            has_flavours |= generic_profile.has_flavours
        profile = Profile(len(self.keys), tokens, bool(candidate.brand), has_flavours)
        self.keys.append(candidate.key)
        self.profile_by_key[candidate.key] = profile
        for name_index, role_by_token in enumerate(names):
            is_short_name = (
                profile.has_brand and brand_tokens <= role_by_token.keys() < names[0].keys()
            )
            self.add_name(
                profile, role_by_token, is_alias=name_index > 0, is_short_name=is_short_name
            )

    def add_name(
        self,
        profile: Profile,
        role_by_token: dict[str, Role],
        *,
        is_alias: bool,
        is_short_name: bool,
    ) -> None:
        total_weight = sum(WEIGHT_BY_ROLE[role] for role in role_by_token.values())
        name = IndexedName(
            profile,
            {token: WEIGHT_BY_ROLE[role] / total_weight for token, role in role_by_token.items()},
            frozenset(
                token
                for token, role in role_by_token.items()
                # One character weighs little, but it tells Parle-G from Parle.
                if role != Role.DESCRIPTOR or len(token) == 1
            ),
            is_alias,
            is_short_name,
        )
        for token in role_by_token:
            self.names_by_token[token].append(name)

    def find_names(self, terms: Sequence[Term]) -> dict[IndexedName, float]:
        """Return the coverage of each name that shares a token with `terms`."""
        similarity_by_token: dict[str, float] = {}
        for term in terms:
            for token, similarity in term.readings.items():
                similarity_by_token[token] = max(similarity, similarity_by_token.get(token, 0))
        return {
            name: get_name_coverage(name, similarity_by_token)
            for token in similarity_by_token
            for name in self.names_by_token.get(token, ())
        }

    def rank_candidates(
        self, scores: Iterable[tuple[IndexedName, float]], limit: int
    ) -> list[Match[Key]]:
        score_by_index: dict[int, float] = {}
        for name, score in scores:
            index = name.profile.candidate_index
            score_by_index[index] = max(round(score, 3), score_by_index.get(index, 0))
        ranking = sorted(score_by_index, key=lambda index: (-score_by_index[index], index))
        return [Match(self.keys[index], score_by_index[index]) for index in ranking[:limit]]

    def match_terms(self, terms: Sequence[Term], limit: int) -> list[Match[Key]]:
        scores = (
            (name, name_coverage * get_query_coverage(name, terms))
            for name, name_coverage in self.find_names(terms).items()
        )
        return self.rank_candidates(scores, limit)

    def find_best_match(self, name: str) -> Match[Key] | None:
        """Return the best candidate at any score, or None if none shares a token with `name`."""
        return next(iter(self.match_terms(self.parser.parse_terms(name), limit=1)), None)

    def search(self, text: str, limit: int) -> list[Match[Key]]:
        """Return the candidates that complete `text`, or else those that resemble it."""
        terms = parse_incomplete_terms(self.parser, text)
        scores = (
            (name, score)
            for name in self.find_names(terms)
            if (score := get_search_score(name, terms))
        )
        if matches := self.rank_candidates(scores, limit):
            return matches
        matches = self.match_terms(self.parser.parse_terms(text), limit)
        return [match for match in matches if match.score >= MIN_SEARCH_SCORE]
