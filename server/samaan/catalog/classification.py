"""Resolves any name to a curated product, or at least to a category and an image."""

from dataclasses import dataclass
from uuid import UUID

from samaan.catalog.choices import Category
from samaan.catalog.images import get_category_image_key
from samaan.catalog.index import CatalogIndex
from samaan.catalog.matching.lexicon import Role, get_lexicon
from samaan.catalog.matching.matcher import MATCH_THRESHOLD, Match
from samaan.catalog.matching.query import Position, Term
from samaan.catalog.matching.scoring import CONFLICT_FACTOR
from samaan.catalog.models import CatalogProduct

NEIGHBOUR_COUNT = 10
# What each brand or keyword adds to the score of its category's nearest product.
BRAND_HINT_SCORE = 0.4
KEYWORD_HINT_SCORE = 0.22
IMPLAUSIBLE_CATEGORY_FACTOR = 0.4
NON_FOOD_CATEGORIES = {Category.HOUSEHOLD, Category.PERSONAL_CARE, Category.OTHER}
MIN_CATEGORY_SCORE = 0.2
MIN_IMAGE_SCORE = 0.45


@dataclass(frozen=True, slots=True)
class ProductMatch:
    """`product` is None below MATCH_THRESHOLD; `category` and `image_key` are always set."""

    product: CatalogProduct | None
    score: float
    category: str
    image_key: str


def find_hints(terms: list[Term]) -> list[tuple[Role, str]]:
    """Return the role and the suggested category of each brand and keyword."""
    category_by_token = get_lexicon().category_by_token
    return [
        (term.role, category_by_token[term.token])
        for term in terms
        if term.token in category_by_token and term.position is not Position.REMARK
    ]


def is_plausible_category(category: str, brand_category: str) -> bool:
    """The fruit in "Tropicana Apple" and the toffee in "Lakmé Toffee" are only flavours."""
    if brand_category == Category.PERSONAL_CARE:
        return category == brand_category
    if brand_category in NON_FOOD_CATEGORIES:
        return category in NON_FOOD_CATEGORIES
    if category == Category.SPICES:
        return brand_category in (Category.SPICES, Category.STAPLES)
    return category != Category.PRODUCE or brand_category == Category.PRODUCE


def may_have_unknown_brand(terms: list[Term]) -> bool:
    if any(term.role is Role.BRAND for term in terms):
        return False
    return any(term.is_unknown_word and term.position is Position.BEFORE_HEAD for term in terms)


def list_plausible_categories(terms: list[Term]) -> set[str]:
    """Return the categories that no brand or other word in `terms` rules out."""
    brand_category = next((hint for role, hint in find_hints(terms) if role is Role.BRAND), None)
    excluded_categories = {
        get_lexicon().excluded_category_by_token.get(term.token) for term in terms
    }
    return {
        category
        for category in Category.values
        if category not in excluded_categories
        and (brand_category is None or is_plausible_category(category, brand_category))
    }


def get_category_factors(terms: list[Term]) -> dict[str, float]:
    """Return what the score of a product is multiplied by, for each category."""
    plausible_categories = list_plausible_categories(terms)
    factor_by_category = {
        category: 1 if category in plausible_categories else IMPLAUSIBLE_CATEGORY_FACTOR
        for category in Category.values
    }
    # After a brand, a fruit or vegetable is usually a flavour or a scent.
    if may_have_unknown_brand(terms):
        factor_by_category[Category.PRODUCE] *= CONFLICT_FACTOR
    return factor_by_category


def find_nearest_products(index: CatalogIndex, terms: list[Term]) -> list[Match[UUID]]:
    matches = index.matcher.match_terms(terms, NEIGHBOUR_COUNT)
    factor_by_category = get_category_factors(terms)
    adjusted_matches = []
    for match in matches:
        factor = factor_by_category[index.product_by_id[match.key].category]
        adjusted_matches.append(Match(match.key, round(match.score * factor, 3)))
    return sorted(adjusted_matches, key=lambda match: -match.score)


def infer_category(index: CatalogIndex, terms: list[Term], matches: list[Match[UUID]]) -> str:
    score_by_category: dict[str, float] = {Category.OTHER: MIN_CATEGORY_SCORE}
    for match in matches:
        category = index.product_by_id[match.key].category
        score_by_category[category] = max(match.score, score_by_category.get(category, 0))
    for role, category in find_hints(terms):
        hint_score = BRAND_HINT_SCORE if role is Role.BRAND else KEYWORD_HINT_SCORE
        score_by_category[category] = score_by_category.get(category, 0) + hint_score
    return max(score_by_category, key=score_by_category.__getitem__)


def get_unbranded_product(index: CatalogIndex, product: CatalogProduct) -> CatalogProduct:
    if product.brand and product.generic_product_id:
        return index.product_by_id[product.generic_product_id]
    return product


def infer_image_key(index: CatalogIndex, category: str, matches: list[Match[UUID]]) -> str:
    for match in matches:
        product = index.product_by_id[match.key]
        if product.category == category and match.score >= MIN_IMAGE_SCORE:
            # A branded image shows one particular pack.
            return get_unbranded_product(index, product).image_key
    return get_category_image_key(category)


def select_accepted_match(index: CatalogIndex, matches: list[Match[UUID]]) -> Match[UUID] | None:
    """Return the best match at or above the threshold, or a brand of it that also qualifies."""
    accepted_matches = [match for match in matches if match.score >= MATCH_THRESHOLD]
    for match in accepted_matches:
        product = index.product_by_id[match.key]
        if product.brand and product.generic_product_id == matches[0].key:
            return match
    return next(iter(accepted_matches), None)


def match_product(index: CatalogIndex, name: str) -> ProductMatch:
    terms = index.matcher.parser.parse_terms(name)
    matches = find_nearest_products(index, terms)
    if match := select_accepted_match(index, matches):
        product = index.product_by_id[match.key]
        return ProductMatch(product, match.score, product.category, product.image_key)
    score = matches[0].score if matches else 0.0
    category = infer_category(index, terms, matches)
    return ProductMatch(None, score, category, infer_image_key(index, category, matches))
