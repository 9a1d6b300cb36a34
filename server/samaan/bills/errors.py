from samaan.core.errors import InvalidInputError, UnavailableError


class UnreadableBillError(InvalidInputError):
    """The message names the cause; the app shows it under "Couldn't read this bill"."""

    default_code = "unreadable_bill"


class ExtractorBusyError(UnavailableError):
    default_code = "extractor_busy"
    # DRF sends `wait` as the Retry-After header.
    wait = 5

    def __init__(self) -> None:
        super().__init__("Many bills are being read right now. Try again in a moment.")
