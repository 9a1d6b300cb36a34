from django.urls import path

from samaan.nutrition.views import (
    MealDetailView,
    MealListView,
    NutritionDayView,
    NutritionGoalView,
    RecipeDetailView,
    RecipeListView,
)

urlpatterns = [
    path("recipes", RecipeListView.as_view()),
    path("recipes/<slug:recipe_id>", RecipeDetailView.as_view()),
    path("nutrition/today", NutritionDayView.as_view()),
    path("nutrition/goal", NutritionGoalView.as_view()),
    path("nutrition/meals", MealListView.as_view()),
    path("nutrition/meals/<uuid:meal_id>", MealDetailView.as_view()),
]
