from django.urls import path

from samaan.privacy.views import CurrentUserView, DataExportView

urlpatterns = [
    path("me", CurrentUserView.as_view()),
    path("me/export", DataExportView.as_view()),
]
