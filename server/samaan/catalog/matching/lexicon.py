"""The words that the matcher knows, and the role of each in a product name."""

import tomllib
from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache

from samaan.catalog.matching.spelling import SpellingIndex
from samaan.catalog.matching.tokens import split_tokens
from samaan.catalog.product_files import DATA_DIRECTORY, read_curated_products


class Role(Enum):
    """data/vocabulary.toml describes the roles that it assigns."""

    FLAVOURED_FORM = auto()
    PREPARED_FORM = auto()
    BASIC_FORM = auto()
    NOUN = auto()
    MODIFIER = auto()
    UNKNOWN = auto()
    BRAND = auto()
    DESCRIPTOR = auto()


@dataclass(frozen=True, slots=True)
class Lexicon:
    role_by_token: dict[str, Role]
    # Token sequences that act as one token, such as "ice cream" or "mother dairy".
    compounds: frozenset[tuple[str, ...]]
    spelling_index: SpellingIndex

    def get_role(self, token: str) -> Role:
        if role := self.role_by_token.get(token):
            return role
        return Role.DESCRIPTOR if len(token) == 1 or token[0].isdigit() else Role.UNKNOWN


MAX_COMPOUND_LENGTH = 3


def join_compounds(tokens: tuple[str, ...], compounds: frozenset[tuple[str, ...]]) -> list[str]:
    joined_tokens = []
    index = 0
    while index < len(tokens):
        lengths = range(MAX_COMPOUND_LENGTH, 1, -1)
        length = next((size for size in lengths if tokens[index : index + size] in compounds), 1)
        joined_tokens.append("".join(tokens[index : index + length]))
        index += length
    return joined_tokens


def read_vocabulary() -> dict[Role, list[tuple[str, ...]]]:
    text_by_role_name = tomllib.loads((DATA_DIRECTORY / "vocabulary.toml").read_text("utf-8"))
    return {
        Role[role_name.upper()]: [split_tokens(term) for term in text.split(",")]
        for role_name, text in text_by_role_name.items()
    }


def infer_roles(generic_names: Iterable[list[str]]) -> dict[str, Role]:
    """A token that names a generic product on its own is a noun; the others are modifiers."""
    role_by_token: dict[str, Role] = {}
    for tokens in generic_names:
        for token in tokens:
            if len(tokens) == 1 or token not in role_by_token:
                role_by_token[token] = Role.NOUN if len(tokens) == 1 else Role.MODIFIER
    return role_by_token


@cache
def get_lexicon() -> Lexicon:
    products = read_curated_products()
    terms_by_role = read_vocabulary()
    terms_by_role[Role.BRAND] += [split_tokens(product.brand) for product in products]
    compounds = frozenset(
        term for terms in terms_by_role.values() for term in terms if len(term) > 1
    )
    names = [
        (product.brand, join_compounds(split_tokens(name), compounds))
        for product in products
        for name in (product.name, *product.aliases)
    ]
    role_by_token = {token: Role.UNKNOWN for _, tokens in names for token in tokens}
    role_by_token |= infer_roles(tokens for brand, tokens in names if not brand)
    for role, terms in terms_by_role.items():
        role_by_token |= {"".join(term): role for term in terms if term}
    return Lexicon(role_by_token, compounds, SpellingIndex(role_by_token))
