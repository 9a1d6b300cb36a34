from rest_framework.exceptions import Throttled
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView


def enforce_throttle(throttle: BaseThrottle, view: APIView) -> None:
    """Apply a throttle that depends on the request's outcome, unlike `throttle_classes`."""
    if not throttle.allow_request(view.request, view):
        raise Throttled(throttle.wait())
