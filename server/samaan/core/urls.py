from django.urls import path

from samaan.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
