from django.urls import path

from samaan.accounts.views import GoogleSignInView, SessionView

urlpatterns = [
    path("auth/google", GoogleSignInView.as_view()),
    path("auth/session", SessionView.as_view()),
]
