from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from samaan.core.body_limit import ASGIBodyLimitMiddleware

http_application = get_asgi_application()

application = ProtocolTypeRouter({"http": ASGIBodyLimitMiddleware(http_application)})
