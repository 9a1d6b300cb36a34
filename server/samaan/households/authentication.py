from samaan.accounts.authentication import DeviceTokenAuthentication


class MembershipTokenAuthentication(DeviceTokenAuthentication):
    """Loads the user's membership and household in the query that checks the token."""

    related_fields = ["user__membership__household"]
