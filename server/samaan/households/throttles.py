from rest_framework.throttling import UserRateThrottle


class FailedInviteThrottle(UserRateThrottle):
    """Counts only the attempts that the view reports through `record_failure`."""

    scope = "failed_invite"

    def throttle_success(self) -> bool:
        return True

    def record_failure(self) -> None:
        super().throttle_success()
