"""The words that the matcher knows, and the role of each in a product name."""

import tomllib
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache

from samaan.catalog.matching.spelling import SpellingIndex
from samaan.catalog.matching.tokens import Phrase, split_tokens
from samaan.catalog.product_files import DATA_DIRECTORY, ProductRecord, read_curated_products

COMPOUND_LENGTHS = (3, 2)


class Role(StrEnum):
    """data/vocabulary.toml describes the roles that it assigns."""

    FLAVOURED_FORM = auto()
    PREPARED_FORM = auto()
    BASIC_FORM = auto()
    NOUN = auto()
    MODIFIER = auto()
    BRAND = auto()
    DESCRIPTOR = auto()
    UNKNOWN = auto()


@dataclass(frozen=True, slots=True)
class Lexicon:
    role_by_token: dict[str, Role]
    category_by_token: dict[str, str]
    excluded_category_by_token: dict[str, str]
    # Token sequences that act as one token, such as "ice cream" or "mother dairy".
    compounds: frozenset[Phrase]
    first_word_by_compound_token: dict[str, str]
    spelling_index: SpellingIndex

    def get_role(self, token: str) -> Role:
        return self.role_by_token.get(token) or get_default_role(token)

    def is_only_first_word(self, token: str, compound_token: str) -> bool:
        """The word "shower" is not a truncated "shower gel". Brands are exempt."""
        first_word = self.first_word_by_compound_token.get(compound_token, "")
        return first_word.startswith(token) and self.get_role(compound_token) is not Role.BRAND


def get_default_role(token: str) -> Role:
    return Role.DESCRIPTOR if len(token) == 1 or token[0].isdigit() else Role.UNKNOWN


def join_compounds(tokens: Phrase, compounds: frozenset[Phrase]) -> list[str]:
    joined_tokens = []
    index = 0
    while index < len(tokens):
        phrases = (tokens[index : index + length] for length in COMPOUND_LENGTHS)
        phrase = next(filter(compounds.__contains__, phrases), (tokens[index],))
        joined_tokens.append("".join(phrase))
        index += len(phrase)
    return joined_tokens


def read_phrase_groups(file_name: str) -> dict[Phrase, str]:
    """Return the group of each phrase in a TOML file of comma-separated lists."""
    text_by_group = tomllib.loads((DATA_DIRECTORY / file_name).read_text("utf-8"))
    return {
        split_tokens(entry): group
        for group, text in text_by_group.items()
        for entry in text.split(",")
    }


def infer_roles(products: Iterable[ProductRecord], compounds: frozenset[Phrase]) -> dict[str, Role]:
    """A token that alone names a generic product is a noun, and its other tokens are modifiers."""
    default_roles, modifiers, nouns = {}, {}, {}
    for product in products:
        for name in (product.name, *product.aliases):
            tokens = join_compounds(split_tokens(name), compounds)
            if len(tokens) == 1:
                nouns[tokens[0]] = Role.NOUN
            for token in tokens:
                default_roles[token] = get_default_role(token)
                if not product.brand:
                    modifiers[token] = Role.MODIFIER
    return default_roles | modifiers | nouns


def read_brand_categories(products: Sequence[ProductRecord]) -> dict[Phrase, str]:
    """A brand that is also a product word, such as Pears, is left out."""
    curated_brands = {
        split_tokens(product.brand): product.category for product in products if product.brand
    }
    generic_tokens = {
        token
        for product in products
        if not product.brand
        for name in (product.name, *product.aliases)
        for token in split_tokens(name)
    }
    return {
        phrase: category
        for phrase, category in (curated_brands | read_phrase_groups("brands.toml")).items()
        if "".join(phrase) not in generic_tokens
    }


@cache
def get_lexicon() -> Lexicon:
    products = read_curated_products()
    vocabulary = read_phrase_groups("vocabulary.toml")
    brands = read_brand_categories(products)
    compounds = frozenset(phrase for phrase in (*vocabulary, *brands) if len(phrase) > 1)
    role_by_token = (
        infer_roles(products, compounds)
        | {"".join(phrase): Role.BRAND for phrase in brands}
        | {"".join(phrase): Role(name) for phrase, name in vocabulary.items() if name != "compound"}
    )
    category_by_token = {
        "".join(phrase): category
        for phrase, category in (brands | read_phrase_groups("category_keywords.toml")).items()
        if category != "any"
    }
    role_by_token = dict.fromkeys(category_by_token, Role.UNKNOWN) | role_by_token
    exclusions = read_phrase_groups("category_exclusions.toml")
    return Lexicon(
        role_by_token=role_by_token,
        category_by_token=category_by_token,
        excluded_category_by_token={
            "".join(phrase): category for phrase, category in exclusions.items()
        },
        compounds=compounds,
        first_word_by_compound_token={"".join(phrase): phrase[0] for phrase in compounds},
        spelling_index=SpellingIndex(role_by_token),
    )
