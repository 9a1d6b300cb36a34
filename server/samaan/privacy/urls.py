from django.urls import path

from samaan.privacy.views import CurrentUserView

urlpatterns = [path("me", CurrentUserView.as_view())]
