from django.urls import path

from samaan.pantry.views import BarcodeLookupView, CartLineListView, StockEventListView

urlpatterns = [
    path("stock-events", StockEventListView.as_view()),
    path("cart/lines", CartLineListView.as_view()),
    path("pantry/lookup", BarcodeLookupView.as_view()),
]
