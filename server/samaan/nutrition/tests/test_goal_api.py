import pytest

GOAL = {"aim": "maintain", "calories": 1900, "proteinG": 100, "carbsG": 240, "fatG": 60}


def get_goal(client):
    return client.get("/nutrition/today").json()["goal"]


def test_saving_replaces_the_goal(owner_client):
    owner_client.put("/nutrition/goal", {**GOAL, "aim": "gain", "calories": 2500})

    owner_client.put("/nutrition/goal", GOAL)

    assert get_goal(owner_client) == GOAL


def test_goal_is_hidden_from_other_members(owner_client, member_client):
    owner_client.put("/nutrition/goal", GOAL)

    assert get_goal(member_client) is None


def test_macros_may_disagree_with_calories(owner_client):
    assert owner_client.put("/nutrition/goal", {**GOAL, "calories": 3000}).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "message"),
    [
        ("calories", 300, "Enter 1,000 to 6,000 kcal a day."),
        ("proteinG", 1000, "Enter 20 to 350 g a day."),
        ("fatG", -5, "Enter 15 to 300 g a day."),
    ],
)
def test_implausible_goal_gets_a_field_message(owner_client, field, value, message):
    response = owner_client.put("/nutrition/goal", {**GOAL, field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: [message]})
