from django.urls import path

from samaan.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
