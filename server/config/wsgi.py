from django.core.wsgi import get_wsgi_application

from samaan.core.body_limit import WSGIBodyLimitMiddleware

application = WSGIBodyLimitMiddleware(get_wsgi_application())
