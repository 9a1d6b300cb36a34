from samaan.core.errors import ForbiddenError, InvalidInputError


class NoHouseholdError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__("You are not in a household.", code="no_household")


class InvalidInviteError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("Invite not valid", code="invalid_invite", field="invite_code")
