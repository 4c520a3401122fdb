from nods.operations.body_limit import MAX_BODY_BYTES
from tests.helpers import assert_error, get_json

JSON_HEADERS = {"Content-Type": "application/json"}


def build_body(byte_count):
    return b'{"displayName": "Annie"}'.ljust(byte_count)


def test_body_at_the_limit_is_accepted(ann):
    response = ann.patch("/me", content=build_body(MAX_BODY_BYTES), headers=JSON_HEADERS)

    assert get_json(response)["displayName"] == "Annie"


def test_body_over_the_limit_changes_nothing(ann):
    response = ann.patch("/me", content=build_body(MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert_error(response, 413, "body_too_large")
    assert get_json(ann.get("/me"))["displayName"] == "Ann Lee"


def test_chunked_body_over_the_limit_is_rejected(ann):
    chunks = iter([build_body(MAX_BODY_BYTES), b" "])

    assert_error(ann.patch("/me", content=chunks, headers=JSON_HEADERS), 413, "body_too_large")


def test_declared_length_is_rejected_without_reading_the_body(ann):
    headers = JSON_HEADERS | {"Content-Length": str(10**12)}

    assert_error(ann.patch("/me", content=b"{}", headers=headers), 413, "body_too_large")


def test_form_over_the_limit_is_rejected(api):
    response = api.client.post("/delete-account", data={"email": "a" * MAX_BODY_BYTES})

    assert_error(response, 413, "body_too_large")
