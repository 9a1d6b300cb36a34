from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F

from samaan.accounts.models import User
from samaan.accounts.services import create_session, verify_id_token
from samaan.households.models import Household, Membership, Participant
from samaan.households.services.setup import create_household, join_household

UPI_ID_BY_ID_TOKEN = {
    "dev:Ananya Rao": "ananya.rao@example",
    "dev:Rohan Mehta": "rohan.mehta@example",
    "dev:Meera Iyer": "",
}
HOUSEHOLD_AGE = timedelta(days=180)


@dataclass(frozen=True)
class DemoHousehold:
    household: Household
    ananya: Membership
    rohan: Membership
    meera: Membership


def create_demo_user(id_token: str, upi_id: str) -> User:
    user = create_session(verify_id_token(id_token)).user
    user.upi_id = upi_id
    user.save(update_fields=["upi_id"])
    return user


def has_demo_users() -> bool:
    return User.objects.filter(auth_subject__in=UPI_ID_BY_ID_TOKEN).exists()


def create_demo_household() -> DemoHousehold:
    ananya, rohan, meera = (
        create_demo_user(id_token, upi_id) for id_token, upi_id in UPI_ID_BY_ID_TOKEN.items()
    )
    household = create_household(ananya, name="Flat 402")
    join_household(rohan, invite_code=household.invite_code)
    join_household(meera, invite_code=household.invite_code)
    Participant.objects.filter(household=household).update(
        created_at=F("created_at") - HOUSEHOLD_AGE
    )
    return DemoHousehold(household, ananya.membership, rohan.membership, meera.membership)
