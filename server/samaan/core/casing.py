from functools import lru_cache
from typing import Any


@lru_cache(maxsize=2048)
def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word[:1].upper() + word[1:] for word in other_words)


def camelize_keys(value: Any) -> Any:
    """Return `value` with every dictionary key, at any depth, in camelCase."""
    if isinstance(value, dict):
        return {to_camel_case(key): camelize_keys(item) for key, item in value.items()}
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value
