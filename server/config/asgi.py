from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from samaan.core.body_limit import ASGIBodyLimitMiddleware

http_application = get_asgi_application()

# The consumer imports models, which needs the app registry that the call above populates.
from samaan.sync.routing import websocket_application  # noqa: E402

application = ProtocolTypeRouter(
    {"http": ASGIBodyLimitMiddleware(http_application), "websocket": websocket_application}
)
