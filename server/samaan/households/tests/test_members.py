from samaan.households.models import Household, Participant, ParticipantStatus


def delete_member(client, membership):
    return client.delete(f"/households/members/{membership.user_id}")


def test_removed_member_has_no_household(owner_client, member, member_client):
    response = delete_member(owner_client, member)

    assert response.status_code == 204
    assert member_client.get("/households/current").status_code == 404


def test_removed_member_stays_as_a_named_former_participant(owner_client, member):
    delete_member(owner_client, member)

    participant = Participant.objects.get(pk=member.participant_id)
    assert (participant.status, participant.name) == (ParticipantStatus.FORMER, "Rohan")


def test_removed_member_cannot_rejoin_with_the_previous_code(
    owner_client, member, member_client, household
):
    delete_member(owner_client, member)

    response = member_client.post("/households/join", {"inviteCode": household.invite_code})

    assert response.json()["code"] == "invalid_invite"


def test_member_cannot_remove_another_member(member_client, owner):
    response = delete_member(member_client, owner)

    assert (response.status_code, response.json()["code"]) == (403, "owner_only")


def test_owner_cannot_be_removed(owner_client, owner):
    response = delete_member(owner_client, owner)

    assert (response.status_code, response.json()["code"]) == (409, "cannot_remove_owner")


def test_rejoining_reuses_the_participant(member, member_client, household):
    member_client.post("/households/leave")

    member_client.post("/households/join", {"inviteCode": household.invite_code})

    participant = Participant.objects.get(user=member.user)
    assert (participant.id, participant.status) == (member.participant_id, ParticipantStatus.MEMBER)


def test_rejoining_advances_the_ledger_version(member_client, household):
    member_client.post("/households/leave")

    member_client.post("/households/join", {"inviteCode": household.invite_code})

    household.refresh_from_db()
    assert household.ledger_version == household.change_sequence


def test_transfer_makes_the_member_the_owner(owner_client, member, member_client):
    owner_client.put("/households/owner", {"userId": member.user_id})

    assert member_client.get("/households/current").json()["ownerId"] == str(member.user_id)


def test_member_cannot_take_ownership(member, member_client):
    assert member_client.put("/households/owner", {"userId": member.user_id}).status_code == 403


def test_ownership_cannot_go_to_a_former_member(owner_client, member):
    delete_member(owner_client, member)

    assert owner_client.put("/households/owner", {"userId": member.user_id}).status_code == 404


def test_owner_cannot_leave_other_members_without_a_successor(owner_client, member):
    response = owner_client.post("/households/leave")

    assert (response.status_code, response.json()["code"]) == (409, "successor_required")


def test_owner_cannot_be_their_own_successor(owner, owner_client, member):
    response = owner_client.post("/households/leave", {"successorId": owner.user_id})

    assert response.json()["code"] == "successor_required"


def test_owner_leaves_the_household_to_the_successor(owner_client, member, household):
    owner_client.post("/households/leave", {"successorId": member.user_id})

    household.refresh_from_db()
    assert (household.owner_id, list(household.memberships.all())) == (member.user_id, [member])


def test_household_is_deleted_when_its_only_member_leaves(owner_client):
    response = owner_client.post("/households/leave")

    assert (response.status_code, Household.objects.count()) == (204, 0)
