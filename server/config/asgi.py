from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from samaan.core.body_limit import BodyLimitMiddleware

http_application = get_asgi_application()

application = ProtocolTypeRouter({"http": BodyLimitMiddleware(http_application)})
