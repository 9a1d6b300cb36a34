from django.urls import path

from samaan.households.views import CurrentHouseholdView, HouseholdListView, JoinHouseholdView

urlpatterns = [
    path("households", HouseholdListView.as_view()),
    path("households/join", JoinHouseholdView.as_view()),
    path("households/current", CurrentHouseholdView.as_view()),
]
