from samaan.core.errors import InvalidInputError

MAX_QUOTED_LENGTH = 40


class InvalidFileError(InvalidInputError):
    def __init__(self, message: str, code: str = "invalid_file") -> None:
        super().__init__(message, code=code, field="file")


class InvalidRowError(InvalidFileError):
    def __init__(self, row_number: int, message: str, code: str = "invalid_row") -> None:
        super().__init__(f"Row {row_number}: {message}", code)


def quote_cell(cell: str) -> str:
    return f"“{cell[:MAX_QUOTED_LENGTH]}”"
