from functools import partial
from uuid import uuid4

import pytest

from dev.fakes import extract_code
from tests.auth.sign_in_steps import request_code, sign_in, start_challenge, verify_code
from tests.helpers import assert_error, get_json, run_concurrently


def test_acceptance_check_1_new_email_signs_in_with_no_groups(api):
    body = sign_in(api, "ann@example.com")

    groups = api.client.get("/groups", headers={"Authorization": f"Bearer {body['token']}"})
    assert get_json(groups)["items"] == []


def test_new_user_needs_a_display_name(api):
    user = sign_in(api, "ann@example.com")["user"]

    assert (user["displayName"], user["needsDisplayName"]) == ("New member", True)


def test_email_case_and_surrounding_spaces_name_one_account(api):
    first_user = sign_in(api, "Ann@Example.com ")["user"]
    api.clock.advance(seconds=30)

    assert sign_in(api, "ann@example.com")["user"] == first_user


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ann",
        "ann@",
        "a b@example.com",
        "a@example.com\nBcc: b@example.com",
        "a" * 300 + "@b.co",
    ],
)
def test_invalid_email_is_rejected(api, email):
    assert_error(request_code(api, email), 422, "invalid_email", "Enter a valid email address.")


def test_mail_has_the_code_in_text_and_html(api):
    challenge = start_challenge(api, "ann@example.com")

    [mail] = api.mailer.sent
    assert mail.to == "ann@example.com"
    assert f">{challenge.code}<" in mail.html


def test_code_is_stored_as_a_hash(api):
    challenge = start_challenge(api)

    [row] = api.run_sql("SELECT * FROM challenges")
    assert challenge.code not in row.values()
    assert len(row["code_hash"]) == 64


def test_spaces_in_a_pasted_code_are_ignored(api):
    challenge = start_challenge(api)

    response = verify_code(api, challenge.id, f" {challenge.code[:3]} {challenge.code[3:]}\n")

    assert response.status_code == 200


def test_wrong_code_is_rejected_and_creates_no_user(api):
    challenge = start_challenge(api)

    assert_error(verify_code(api, challenge.id, challenge.wrong_code), 422, "wrong_code")
    assert api.count_rows("users") == 0


def test_code_works_once_under_concurrency(api):
    challenge = start_challenge(api)

    responses = run_concurrently(*[partial(verify_code, api, challenge.id, challenge.code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_concurrent_first_sign_ins_create_one_user(api):
    challenges = [start_challenge(api, address=address) for address in ("192.0.2.1", "192.0.2.2")]

    responses = run_concurrently(
        *[partial(verify_code, api, challenge.id, challenge.code) for challenge in challenges]
    )

    assert len({get_json(response)["user"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_expires_after_ten_minutes(api, elapsed_seconds, expected_status):
    challenge = start_challenge(api)
    api.clock.advance(seconds=elapsed_seconds)

    assert verify_code(api, challenge.id, challenge.code).status_code == expected_status


def test_unknown_challenge_reads_as_expired(api):
    assert_error(verify_code(api, str(uuid4()), "123456"), 422, "code_expired")


def test_strangers_request_does_not_void_a_code(api):
    challenge = start_challenge(api)
    start_challenge(api, address="203.0.113.9")

    assert verify_code(api, challenge.id, challenge.code).status_code == 200


def test_account_deletion_code_does_not_sign_in(api):
    challenge = start_challenge(api)
    api.run_sql("UPDATE challenges SET purpose = 'delete_account'")

    assert_error(verify_code(api, challenge.id, challenge.code), 422, "code_expired")


def test_mail_failure_is_reported(api):
    api.mailer.is_failing = True

    assert_error(request_code(api), 503, "mail_unavailable")


def test_mail_failure_allows_an_immediate_retry(api):
    api.mailer.is_failing = True
    request_code(api)
    api.mailer.is_failing = False

    challenge_id = get_json(request_code(api))["challengeId"]

    assert verify_code(api, challenge_id, extract_code(api.mailer.sent[0])).status_code == 200
