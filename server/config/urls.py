from django.urls import include, path

urlpatterns = [
    path("", include("samaan.sync.urls")),
    path("", include("samaan.core.urls")),
    path("", include("samaan.accounts.urls")),
    path("", include("samaan.privacy.urls")),
    path("", include("samaan.households.urls")),
    path("", include("samaan.catalog.urls")),
    path("", include("samaan.pantry.urls")),
    path("", include("samaan.expenses.urls")),
    path("", include("samaan.bills.urls")),
    path("", include("samaan.nutrition.urls")),
    path("", include("samaan.imports.urls")),
]

handler400 = "samaan.core.exception_handler.handle_bad_request"
handler404 = "samaan.core.exception_handler.handle_not_found"
handler500 = "samaan.core.exception_handler.handle_server_error"
