from functools import partial

import pytest

from tests.auth.sign_in_steps import request_code, sign_in, start_challenge, verify_code
from tests.helpers import assert_error, run_concurrently


def exhaust_daily_codes(api):
    for index in range(30):
        start_challenge(api, address=f"203.0.113.{index}")


def exhaust_daily_attempts(api):
    for index in range(4):
        challenge = start_challenge(api, address=f"203.0.113.{index}")
        for _ in range(5):
            assert_error(verify_code(api, challenge.id, challenge.wrong_code), 422, "wrong_code")


def test_second_code_within_30_seconds_is_rejected_with_the_delay(api):
    request_code(api)
    api.clock.advance(seconds=12)

    response = request_code(api)

    expected_detail = "Please wait 18 seconds before asking for another code."
    assert_error(response, 429, "too_many_codes", expected_detail)
    assert response.headers["Retry-After"] == "18"


def test_concurrent_requests_send_one_code(api):
    run_concurrently(*[partial(request_code, api)] * 4)

    assert len(api.mailer.sent) == 1


def test_eleventh_code_within_an_hour_is_rejected(api):
    for _ in range(10):
        start_challenge(api)
        api.clock.advance(minutes=1)

    expected_detail = "Please wait 50 minutes before asking for another code."
    assert_error(request_code(api), 429, "too_many_codes", expected_detail)


def test_one_address_gets_1000_codes_an_hour(api):
    start_challenge(api)
    api.run_sql("""
        INSERT INTO challenges (
            id, purpose, email, client_address, is_known_address, code_hash, wrong_attempt_count,
            created_at
        )
        SELECT gen_random_uuid(), purpose, number || email, client_address, false, '', 0, created_at
        FROM challenges, generate_series(2, 999) AS number
    """)

    assert request_code(api, "bo@example.com").status_code == 200
    assert_error(request_code(api, "cy@example.com"), 429, "too_many_codes")


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("192.0.2.7", "::ffff:192.0.2.7", 429),
    ],
)
def test_ipv6_addresses_count_by_network(api, first_address, second_address, expected_status):
    request_code(api, address=first_address)

    assert request_code(api, address=second_address).status_code == expected_status


def test_one_email_gets_30_codes_a_day(api):
    exhaust_daily_codes(api)

    assert_error(request_code(api), 429, "too_many_codes")


def test_right_code_is_accepted_on_the_fifth_attempt(api):
    challenge = start_challenge(api)
    for _ in range(4):
        verify_code(api, challenge.id, challenge.wrong_code)

    assert verify_code(api, challenge.id, challenge.code).status_code == 200


def test_concurrent_guesses_get_five_attempts_and_void_the_code(api):
    challenge = start_challenge(api)
    guess = partial(verify_code, api, challenge.id, challenge.wrong_code)

    responses = run_concurrently(*[guess] * 8)

    assert sorted(response.status_code for response in responses) == [422] * 5 + [429] * 3
    assert_error(verify_code(api, challenge.id, challenge.code), 429, "too_many_attempts")


def test_one_email_gets_20_wrong_attempts_a_day(api):
    exhaust_daily_attempts(api)
    challenge = start_challenge(api)

    response = verify_code(api, challenge.id, challenge.code)

    expected_detail = "Too many wrong codes, so please try again in 24 hours."
    assert_error(response, 429, "too_many_attempts", expected_detail)


@pytest.mark.parametrize("use_up_limit", [exhaust_daily_codes, exhaust_daily_attempts])
def test_daily_limit_resets_after_a_day(api, use_up_limit):
    use_up_limit(api)
    api.clock.advance(days=1)

    assert sign_in(api)["token"]


@pytest.mark.parametrize("use_up_limit", [exhaust_daily_codes, exhaust_daily_attempts])
def test_stranger_cannot_lock_out_a_known_address(api, use_up_limit):
    sign_in(api)
    api.clock.advance(days=2)
    use_up_limit(api)

    assert sign_in(api)["token"]
