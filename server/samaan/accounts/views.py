from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.accounts.authentication import get_device_token
from samaan.accounts.identity import InvalidIdTokenError
from samaan.accounts.serializers import GoogleSignInSerializer, SessionSerializer
from samaan.accounts.services import create_session, verify_id_token
from samaan.accounts.throttles import FailedSignInThrottle, SignInThrottle
from samaan.core.serialization import serialize_object
from samaan.core.throttles import enforce_throttle
from samaan.core.validation import validate_body


class GoogleSignInView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="createSession", request=GoogleSignInSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        try:
            identity = verify_id_token(**validate_body(GoogleSignInSerializer, request))
        except InvalidIdTokenError:
            enforce_throttle(FailedSignInThrottle(), self)
            raise
        enforce_throttle(SignInThrottle(identity.subject), self)
        return Response(serialize_object(SessionSerializer, create_session(identity)))


class SessionView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="deleteSession", responses={204: None})
    def delete(self, request: Request) -> Response:
        get_device_token(request).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
