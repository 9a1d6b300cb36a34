from uuid import uuid4

from samaan.households.changes import begin_change
from samaan.nutrition.choices import Aim
from samaan.nutrition.services import log_meal, save_goal
from samaan_dev.demo.household import DemoHousehold

EATEN_RECIPE_IDS = ("moong-dal-chilla", "masala-chai", "rajma-chawal", "cucumber-raita")


def create_demo_nutrition(demo: DemoHousehold) -> None:
    """Meera gets no goal, so that her login shows the first-use state."""
    save_goal(
        demo.ananya.user, aim=Aim.MAINTAIN, calories=1900, protein_g=100, carbs_g=240, fat_g=60
    )
    save_goal(demo.rohan.user, aim=Aim.GAIN, calories=2600, protein_g=130, carbs_g=340, fat_g=80)
    for recipe_id in EATEN_RECIPE_IDS:
        with begin_change(demo.household.id) as change:
            log_meal(change, demo.ananya, id=uuid4(), recipe_id=recipe_id)
