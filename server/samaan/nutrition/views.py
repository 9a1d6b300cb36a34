from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from samaan.accounts.authentication import get_user
from samaan.core.serialization import serialize_object
from samaan.core.validation import validate_body, validate_query
from samaan.households.changes import begin_change
from samaan.households.permissions import get_membership
from samaan.nutrition.recipe_files import read_recipes_by_id
from samaan.nutrition.responses import build_recipe_detail, build_recipe_summary
from samaan.nutrition.search import RecipeFilters, search_recipes
from samaan.nutrition.selectors import get_nutrition_day, get_recipe, get_stock
from samaan.nutrition.serializers.recipes import (
    RecipeDetailSerializer,
    RecipeQuerySerializer,
    RecipeSearchQuerySerializer,
    RecipeSummarySerializer,
)
from samaan.nutrition.serializers.tracking import (
    LogMealSerializer,
    MealSerializer,
    NutritionDaySerializer,
    NutritionGoalSerializer,
)
from samaan.nutrition.services import delete_meal, log_meal, save_goal


class RecipeListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="searchRecipes",
        parameters=[RecipeSearchQuerySerializer],
        responses=RecipeSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        filters = RecipeFilters(**validate_query(RecipeSearchQuerySerializer, request))
        stock = get_stock(get_user(request))
        results = search_recipes(read_recipes_by_id().values(), filters, stock)
        return Response(
            [build_recipe_summary(result.recipe, result.coverage) for result in results]
        )


class RecipeDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="getRecipe",
        parameters=[RecipeQuerySerializer],
        responses=RecipeDetailSerializer,
    )
    def get(self, request: Request, recipe_id: str) -> Response:
        recipe = get_recipe(recipe_id)
        servings = validate_query(RecipeQuerySerializer, request).get("servings", recipe.servings)
        return Response(build_recipe_detail(recipe, servings, get_stock(get_user(request), recipe)))


class NutritionDayView(APIView):
    @extend_schema(operation_id="getNutritionDay", responses=NutritionDaySerializer)
    def get(self, request: Request) -> Response:
        day = get_nutrition_day(get_membership(request))
        return Response(serialize_object(NutritionDaySerializer, day))


class NutritionGoalView(APIView):
    @extend_schema(
        operation_id="saveNutritionGoal",
        request=NutritionGoalSerializer,
        responses=NutritionGoalSerializer,
    )
    def put(self, request: Request) -> Response:
        goal = save_goal(get_user(request), **validate_body(NutritionGoalSerializer, request))
        return Response(serialize_object(NutritionGoalSerializer, goal))


class MealListView(APIView):
    @extend_schema(
        operation_id="logMeal", request=LogMealSerializer, responses={201: MealSerializer}
    )
    def post(self, request: Request) -> Response:
        membership = get_membership(request)
        data = validate_body(LogMealSerializer, request)
        with begin_change(membership.household_id) as change:
            meal = log_meal(change, membership, **data)
        return Response(serialize_object(MealSerializer, meal), status=status.HTTP_201_CREATED)


class MealDetailView(APIView):
    @extend_schema(operation_id="deleteMeal", responses={204: None})
    def delete(self, request: Request, meal_id: UUID) -> Response:
        delete_meal(get_user(request), meal_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
