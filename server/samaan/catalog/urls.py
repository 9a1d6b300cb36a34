from django.urls import path, re_path

from samaan.catalog.image_views import serve_illustration, serve_photo
from samaan.catalog.photo_store import DIGEST_LENGTH, IMAGE_STEM_PATTERN
from samaan.catalog.views import BarcodeLookupView, PhotoCreditListView, ProductSearchView

ILLUSTRATION_PATH_PATTERN = rf"{IMAGE_STEM_PATTERN}\.webp"
PHOTO_PATH_PATTERN = rf"{IMAGE_STEM_PATTERN}\.[0-9a-f]{{{DIGEST_LENGTH}}}\.webp"

urlpatterns = [
    path("catalog", BarcodeLookupView.as_view()),
    path("catalog/search", ProductSearchView.as_view()),
    path("catalog/credits", PhotoCreditListView.as_view()),
    re_path(rf"^images/(?P<relative_path>{ILLUSTRATION_PATH_PATTERN})$", serve_illustration),
    re_path(rf"^images/photos/(?P<relative_path>{PHOTO_PATH_PATTERN})$", serve_photo),
]
