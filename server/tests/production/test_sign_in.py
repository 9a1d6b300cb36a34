"""Sign-in under the production settings, through the real google-auth verifier."""

from base64 import urlsafe_b64encode

import pytest
from rest_framework.test import APIClient

from samaan.accounts.models import User
from tests.google_mock import CLIENT_IDS, generate_private_key, sign_id_token

pytestmark = pytest.mark.usefixtures("db", "production_settings", "certificate_server")


def post_id_token(id_token, forwarded_for="203.0.113.7"):
    headers = {"X-Forwarded-Proto": "https", "X-Forwarded-For": forwarded_for}
    return APIClient().post("/auth/google", {"idToken": id_token}, format="json", headers=headers)


def assert_refused(response):
    assert (response.status_code, response.json()["code"]) == (401, "sign_in_failed")
    assert not User.objects.exists()


def exhaust_failed_sign_ins():
    for _ in range(60):
        post_id_token("invalid")


@pytest.mark.parametrize("client_id", CLIENT_IDS)
def test_token_for_each_client_id_is_accepted(client_id):
    response = post_id_token(sign_id_token(aud=client_id))

    assert response.json()["user"]["name"] == "Ananya Rao"


def test_user_is_identified_by_subject_not_by_email():
    first_user = post_id_token(sign_id_token()).json()["user"]

    second_user = post_id_token(sign_id_token(email="new@example.com")).json()["user"]

    assert (second_user["id"], second_user["email"]) == (first_user["id"], "new@example.com")


def test_unverified_email_is_not_stored():
    assert post_id_token(sign_id_token(email_verified=False)).json()["user"]["email"] == ""


def test_dev_token_is_refused():
    assert_refused(post_id_token("dev:Ananya"))


def test_expired_token_is_refused():
    assert_refused(post_id_token(sign_id_token(age_seconds=3700)))


def test_wrong_audience_is_refused():
    assert_refused(post_id_token(sign_id_token(aud="another-client-id")))


def test_wrong_issuer_is_refused():
    assert_refused(post_id_token(sign_id_token(iss="https://accounts.example.com")))


def test_wrong_signature_is_refused():
    assert_refused(post_id_token(sign_id_token(private_key=generate_private_key())))


def test_unsigned_token_is_refused():
    header = urlsafe_b64encode(b'{"alg": "none"}').decode()
    payload = sign_id_token().split(".")[1]

    assert_refused(post_id_token(f"{header}.{payload}."))


def test_token_is_refused_when_certificates_are_unavailable(certificate_server):
    certificate_server.status_code = 503

    assert_refused(post_id_token(sign_id_token()))


def test_certificates_are_cached(certificate_server):
    post_id_token(sign_id_token())
    post_id_token(sign_id_token())

    assert certificate_server.request_count == 1


def test_refused_token_is_not_logged(caplog):
    post_id_token("malformed-secret")

    assert "verification failed" in caplog.text
    assert "malformed-secret" not in caplog.text


def test_many_users_can_sign_in_from_one_address():
    responses = [post_id_token(sign_id_token(sub=str(index))) for index in range(100)]

    assert {response.status_code for response in responses} == {200}


def test_failures_from_one_address_are_throttled():
    exhaust_failed_sign_ins()

    # The proxy appends the real address to whatever the client sent.
    response = post_id_token("invalid", forwarded_for="198.51.100.1, 203.0.113.7")

    assert response.status_code == 429


def test_failures_do_not_block_a_valid_token_from_the_same_address():
    exhaust_failed_sign_ins()

    assert post_id_token(sign_id_token()).status_code == 200


def test_one_account_is_throttled_after_sixty_sign_ins():
    id_token = sign_id_token()
    for _ in range(60):
        post_id_token(id_token)

    assert post_id_token(id_token).status_code == 429


def test_sign_in_succeeds_while_redis_is_unreachable(settings, tmp_path):
    settings.CACHES = {
        "default": {
            "BACKEND": "samaan.core.cache.FallbackRedisCache",
            "LOCATION": f"unix://{tmp_path}/missing.sock",
        }
    }

    assert post_id_token(sign_id_token()).status_code == 200
