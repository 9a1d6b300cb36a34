from django.urls import path

from samaan.bills.views import ExtractBillView

urlpatterns = [path("bills/extract", ExtractBillView.as_view())]
