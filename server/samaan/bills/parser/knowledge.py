"""Loads the word lists in data/."""

import re
import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


def load_data(name: str) -> dict[str, Any]:
    with (DATA_DIRECTORY / f"{name}.toml").open("rb") as file:
        return tomllib.load(file)


def compile_phrases(phrases: str | list[str]) -> re.Pattern[str]:
    """Return a pattern that finds any of the regular expressions `phrases` as whole words.

    In a string, a comma and white space separate the phrases.
    """
    alternatives = re.split(r",\s+", phrases.strip()) if isinstance(phrases, str) else phrases
    return re.compile(rf"(?<![a-z])(?:{'|'.join(alternatives)})(?![a-z])", re.IGNORECASE)
