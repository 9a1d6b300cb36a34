from enum import StrEnum, auto

from samaan.core.errors import InvalidInputError, UnavailableError


class UnreadableReason(StrEnum):
    """The app translates these values, so they must not change."""

    NO_BILL_FOUND = auto()
    BLANK_PAGE = auto()
    UNSUPPORTED_IMAGE = auto()
    CORRUPT_IMAGE = auto()
    LOCKED_PDF = auto()
    CORRUPT_PDF = auto()
    TOO_MANY_PAGES = auto()
    TOO_MANY_LINES = auto()
    TOO_MUCH_TEXT = auto()
    TIMEOUT = auto()


class UnreadableBillError(InvalidInputError):
    default_code = "unreadable_bill"

    def __init__(
        self, message: str, reason: UnreadableReason = UnreadableReason.NO_BILL_FOUND
    ) -> None:
        super().__init__(message)
        self.reason = reason


class ExtractorBusyError(UnavailableError):
    default_code = "extractor_busy"
    # DRF sends `wait` as the Retry-After header.
    wait = 5

    def __init__(self) -> None:
        super().__init__("Many bills are being read right now. Try again in a moment.")
