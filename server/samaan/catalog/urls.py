from django.urls import path, re_path

from samaan.catalog.image_views import serve_illustration, serve_photo
from samaan.catalog.views import BarcodeLookupView, PhotoCreditListView, ProductSearchView

IMAGE_STEM = r"(?:products|recipes)/[a-z0-9-]{1,80}"

urlpatterns = [
    path("catalog", BarcodeLookupView.as_view()),
    path("catalog/search", ProductSearchView.as_view()),
    path("catalog/credits", PhotoCreditListView.as_view()),
    re_path(rf"^images/(?P<relative_path>{IMAGE_STEM}\.webp)$", serve_illustration),
    re_path(rf"^images/photos/(?P<relative_path>{IMAGE_STEM}\.[0-9a-f]{{12}}\.webp)$", serve_photo),
]
