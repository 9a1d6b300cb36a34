from django.urls import path

from samaan.expenses.views import expenses, export, guests, insights, recurring, settlements, trips

urlpatterns = [
    path("expenses", expenses.ExpenseListView.as_view()),
    path("expenses/deleted", expenses.DeletedExpenseListView.as_view()),
    path("expenses/export", export.ExpenseExportView.as_view()),
    path("expenses/<uuid:id>", expenses.ExpenseDetailView.as_view()),
    path("expenses/<uuid:id>/restore", expenses.RestoreExpenseView.as_view()),
    path("balances", settlements.BalancesView.as_view()),
    path("settlements", settlements.SettlementListView.as_view()),
    path("settlements/<uuid:id>", settlements.SettlementDetailView.as_view()),
    path("insights", insights.InsightsView.as_view()),
    path("prices/<uuid:item_id>", insights.ItemPriceListView.as_view()),
    path("trips", trips.TripListView.as_view()),
    path("trips/summaries", trips.TripSummaryListView.as_view()),
    path("trips/<uuid:id>", trips.TripDetailView.as_view()),
    path("guests", guests.GuestListView.as_view()),
    path("guests/<uuid:id>/merge", guests.MergeGuestView.as_view()),
    path("recurring-expenses", recurring.RecurringExpenseListView.as_view()),
    path("recurring-expenses/<uuid:id>", recurring.RecurringExpenseDetailView.as_view()),
]
