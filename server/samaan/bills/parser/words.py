"""The parser's input: words with their boxes, in any unit of length, y increasing downwards."""

from collections.abc import Iterable
from dataclasses import dataclass

EXACT_CONFIDENCE = 1.0


@dataclass(frozen=True, slots=True)
class Word:
    text: str
    left: float
    top: float
    right: float
    bottom: float
    # That of the least certain character. OCR never reports EXACT_CONFIDENCE.
    confidence: float = EXACT_CONFIDENCE

    @property
    def is_exact(self) -> bool:
        return self.confidence == EXACT_CONFIDENCE

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top


Page = list[Word]


def join_text(words: Iterable[Word]) -> str:
    return " ".join(word.text for word in words)
