from django.db import models

from samaan.accounts.models import User
from samaan.nutrition.choices import Aim
from samaan.nutrition.nutrients import Nutrients


class NutritionGoal(models.Model):
    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE, related_name="+")
    aim = models.CharField(max_length=8, choices=Aim)
    calories = models.PositiveSmallIntegerField()
    protein_g = models.PositiveSmallIntegerField()
    carbs_g = models.PositiveSmallIntegerField()
    fat_g = models.PositiveSmallIntegerField()


class Meal(models.Model):
    """Servings that a user ate. It copies the recipe's figures, so recipe edits leave it alone."""

    id = models.UUIDField(primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    # In the household's time zone.
    date = models.DateField()
    logged_at = models.DateTimeField()
    recipe_id = models.CharField(max_length=80)
    title = models.CharField(max_length=80)
    servings = models.PositiveSmallIntegerField()
    calories = models.PositiveSmallIntegerField()
    protein_g = models.PositiveSmallIntegerField()
    carbs_g = models.PositiveSmallIntegerField()
    fat_g = models.PositiveSmallIntegerField()
    fibre_g = models.PositiveSmallIntegerField()

    class Meta:
        indexes = [models.Index(fields=["user", "date"], name="meals_by_day")]
        ordering = ["logged_at", "id"]

    @property
    def nutrients(self) -> Nutrients:
        return Nutrients(self.calories, self.protein_g, self.carbs_g, self.fat_g, self.fibre_g)
