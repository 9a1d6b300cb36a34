from channels.routing import URLRouter
from django.urls import path

from samaan.sync.consumers import CursorConsumer

websocket_application = URLRouter([path("ws", CursorConsumer.as_asgi())])
