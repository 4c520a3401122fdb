import re

from dev.fakes import extract_code
from nods.auth.challenges import MAX_ATTEMPTS_PER_CODE
from tests.auth.sign_in_steps import start_challenge
from tests.helpers import assert_error


def request_deletion_code(api, email):
    """Return the confirmation form's fields, filled with the mailed code."""
    html = api.client.post("/delete-account", data={"email": email}).text
    challenge_id = re.search(r'name="challengeId" value="(.+?)"', html)[1]
    return {"challengeId": challenge_id, "code": extract_code(api.mailer.sent[-1])}


def confirm_deletion(api, form):
    return api.client.post("/delete-account/confirm", data=form)


def test_mailed_code_deletes_the_account(api, ann, group_id):
    form = request_deletion_code(api, f" {ann.email.upper()} ")

    response = confirm_deletion(api, form)

    assert "Account deleted" in response.text
    assert_error(ann.get("/me"), 401, "not_signed_in")
    assert api.count_rows("challenges") == 0


def test_wrong_code_shows_an_error_and_keeps_the_form(api, ann):
    form = request_deletion_code(api, ann.email)

    response = confirm_deletion(api, form | {"code": "wrong"})

    assert response.status_code == 422
    assert "That code isn’t right." in response.text
    assert form["challengeId"] in response.text
    assert ann.get("/me").status_code == 200


def test_wrong_attempts_are_counted(api, ann):
    form = request_deletion_code(api, ann.email)
    for _ in range(MAX_ATTEMPTS_PER_CODE):
        confirm_deletion(api, form | {"code": "wrong"})

    assert confirm_deletion(api, form).status_code == 429
    assert ann.get("/me").status_code == 200


def test_sign_in_code_does_not_delete(api, ann):
    challenge = start_challenge(api, ann.email)
    form = {"challengeId": challenge.id, "code": challenge.code}

    assert confirm_deletion(api, form).status_code == 422
    assert ann.get("/me").status_code == 200


def test_deletion_code_does_not_sign_in(api, ann):
    form = request_deletion_code(api, ann.email)

    assert_error(api.client.post("/auth/verify", json=form), 422, "code_expired")


def test_absent_account_is_revealed_only_after_the_code(api):
    form = request_deletion_code(api, "nobody@example.com")

    assert "No account found" in confirm_deletion(api, form).text
    assert api.count_rows("users") == 0


def test_invalid_email_is_kept_in_the_field_as_text(api):
    response = api.client.post("/delete-account", data={"email": '"><b>ann'})

    assert response.status_code == 422
    assert "Enter a valid email address." in response.text
    assert 'value="&#34;&gt;&lt;b&gt;ann"' in response.text


def test_mail_failure_is_shown(api, ann):
    api.mailer.is_failing = True

    response = api.client.post("/delete-account", data={"email": ann.email})

    assert response.status_code == 503
    assert "We couldn’t send your code" in response.text
