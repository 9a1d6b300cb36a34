from django.urls import path

from samaan.households import views

urlpatterns = [
    path("households", views.HouseholdListView.as_view()),
    path("households/join", views.JoinHouseholdView.as_view()),
    path("households/leave", views.LeaveHouseholdView.as_view()),
    path("households/current", views.CurrentHouseholdView.as_view()),
    path("households/invite", views.InviteView.as_view()),
    path("households/owner", views.OwnerView.as_view()),
    path("households/members/<uuid:user_id>", views.MemberView.as_view()),
]
