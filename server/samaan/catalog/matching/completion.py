"""Terms for a query that is still being typed."""

from samaan.catalog.matching.query import QueryParser, Term
from samaan.catalog.matching.tokens import (
    fold_text,
    normalize_word,
    read_spellings,
    split_tokens,
    split_words,
)

PREFIX_SIMILARITY = 0.85


def find_completions(parser: QueryParser, prefix: str) -> list[str]:
    completions = [
        "".join(normalize_word(variant))
        for variant in read_spellings()
        if variant.startswith(prefix)
    ]
    for spelling_index in parser.spelling_indexes:
        completions += spelling_index.find_completions(prefix)
    return completions


def parse_incomplete_terms(parser: QueryParser, text: str) -> list[Term]:
    """Return terms whose readings include every token that the last word may be the start of."""
    words = split_words(fold_text(text))
    if not words:
        return []
    terms = parser.parse_segment(split_tokens(text))
    if not normalize_word(words[-1]):
        # A final stop word may be a prefix: "an" of "anar".
        terms.append(parser.create_term(words[-1]))
    last_term = terms[-1]
    prefixes = {last_term.token, words[-1], "".join(words[-2:])}
    if completions := [token for prefix in prefixes for token in find_completions(parser, prefix)]:
        # An unfinished word is more likely than a mistyped one, so completions replace corrections.
        last_term.readings = dict.fromkeys(completions, PREFIX_SIMILARITY) | {last_term.token: 1.0}
    for term in terms:
        compounds = ("".join(parts) for parts in parser.lexicon.compounds if term.token in parts)
        term.readings = dict.fromkeys(compounds, PREFIX_SIMILARITY) | term.readings
    return terms
