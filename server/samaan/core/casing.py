from functools import lru_cache
from typing import Any

CONTAINER_TYPES = (dict, list)


@lru_cache(maxsize=2048)
def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word[:1].upper() + word[1:] for word in other_words)


def camelize_keys(value: Any) -> Any:
    """Return `value` with every dictionary key, at any depth, in camelCase."""
    if isinstance(value, dict):
        # Most values are scalars, and testing for one is quicker than a call.
        return {
            to_camel_case(key): camelize_keys(item) if isinstance(item, CONTAINER_TYPES) else item
            for key, item in value.items()
        }
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value
