from django.urls import path

from samaan.imports.views import SplitwiseImportView, SplitwisePreviewView

urlpatterns = [
    path("imports/splitwise", SplitwiseImportView.as_view()),
    path("imports/splitwise/preview", SplitwisePreviewView.as_view()),
]
