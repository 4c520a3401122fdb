from uuid import uuid4

import pytest

from nods.credentials.service import MAX_CREDENTIALS_PER_USER
from tests.helpers import assert_error, get_json, run_concurrently


def create_credential(user):
    return get_json(user.post("/auth/device-credentials"))


def verify_credential(api, credential):
    body = {"credential": credential["credential"]}
    return api.client.post("/auth/device-credentials/verify", json=body)


@pytest.fixture
def credential(ann):
    return create_credential(ann)


def test_credential_starts_a_session_after_sign_out(api, ann, credential):
    assert ann.post("/auth/sign-out").status_code == 204

    ann.token = get_json(verify_credential(api, credential))["token"]

    assert get_json(ann.get("/me"))["id"] == ann.id


def test_credential_is_stored_only_as_a_hash(api, credential):
    [row] = api.run_sql("SELECT * FROM device_credentials")

    assert credential["credential"] not in str(row)


def test_credential_expires_after_a_year(api, credential):
    api.clock.advance(days=364)
    assert verify_credential(api, credential).status_code == 200

    api.clock.advance(days=1)
    assert_error(verify_credential(api, credential), 401, "credential_not_valid")


def test_credential_id_does_not_sign_in(api, credential):
    response = verify_credential(api, {"credential": credential["id"]})

    assert_error(response, 401, "credential_not_valid")


def test_revocation_needs_no_sign_in_and_affects_one_credential(api, ann, credential):
    other_credential = create_credential(ann)

    api.client.post("/auth/device-credentials/revoke", json={"id": credential["id"]})

    assert_error(verify_credential(api, credential), 401, "credential_not_valid")
    assert verify_credential(api, other_credential).status_code == 200


def test_revoking_an_unknown_credential_succeeds(api):
    response = api.client.post("/auth/device-credentials/revoke", json={"id": str(uuid4())})

    assert response.status_code == 204


def test_oldest_credential_is_revoked_past_the_limit(api, ann, credential):
    api.clock.advance(seconds=1)

    for _ in range(MAX_CREDENTIALS_PER_USER):
        create_credential(ann)

    assert api.count_rows("device_credentials") == MAX_CREDENTIALS_PER_USER
    assert_error(verify_credential(api, credential), 401, "credential_not_valid")


def test_sign_out_everywhere_revokes_every_session_and_credential(api, ann, credential):
    other_session = api.start_session(ann.id)

    assert ann.post("/auth/sign-out-everywhere").status_code == 204

    assert_error(ann.get("/me"), 401, "not_signed_in")
    assert_error(other_session.get("/me"), 401, "not_signed_in")
    assert_error(verify_credential(api, credential), 401, "credential_not_valid")


def test_sign_out_everywhere_does_not_affect_other_users(api, bo, credential, ann):
    bo.post("/auth/sign-out-everywhere")

    assert ann.get("/me").status_code == 200
    assert verify_credential(api, credential).status_code == 200


@pytest.mark.parametrize("repetition", range(5))
def test_sign_out_everywhere_revokes_concurrently_created_sessions_and_credentials(
    api, ann, credential, repetition
):
    run_concurrently(
        lambda: verify_credential(api, credential),
        lambda: ann.post("/auth/sign-out-everywhere"),
        lambda: ann.post("/auth/device-credentials"),
    )

    assert (api.count_rows("auth_sessions"), api.count_rows("device_credentials")) == (0, 0)
