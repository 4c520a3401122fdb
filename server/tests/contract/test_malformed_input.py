"""No input causes a server error or an inconsistent ledger. Calls are valid but for one part."""

import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from nods.audit.checks import run_checks
from tests.contract.calls import get_part_templates
from tests.contract.routes import ROUTES

EXTREME_TEXTS = [
    "",
    " \t",
    "a\x00b",
    "ab\ud800",
    "🎉" * 280,
    "\ufdfa" * 280,
    "a" + "\u0301" * 270,
    "x" * 10_000,
    "%_\\'\"{0}%s:name",
    "#a #é-1 #_ ##",
    "-1",
    "9" * 30,
    "٣²",
    "0001-01-01",
    "9999-12-31",
    "99999999999999999_999999999999999999",
    "00000000-0000-0000-0000-000000000000",
    "ü@bücher.example",
]
EXTREME_JSON_VALUES = [None, True, 0, -1, 1.5, 2**63, 10**400, float("nan"), float("inf")]
EXTREME_JSON_VALUES += [[], [None], ["\ud800"], [[]] * 1000, {}, {"\ud800": "\x00"}]
MALFORMED_BODIES = [
    b"",
    b"{",
    b"null",
    b"[]",
    b"{}",
    b'"text"',
    b"\xff\xfe\x00",
    b"[" * 20_000,
    b'{"amount": ' + b"9" * 10_000 + b"}",
    b"--boundary\r\nContent-Disposition: form-data\r\n\r\n\r\n--boundary--",
    b" " * 100_000,
]
CONTENT_TYPES = [
    "application/json",
    "application/x-www-form-urlencoded",
    "multipart/form-data; boundary=boundary",
]

# HTTP servers reject control characters in a header before the app sees them.
HEADER_TEXTS = st.text(st.characters(exclude_categories=["Cc", "Cs"]))
TEXTS = st.sampled_from(EXTREME_TEXTS) | st.text(st.characters()) | st.uuids().map(str)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXTS,
    lambda children: st.lists(children) | st.dictionaries(TEXTS, children),
    max_leaves=5,
)
STRATEGIES = {"headers": HEADER_TEXTS, "json": JSON_VALUES, "files": st.binary()}
EXTREME_VALUES = {
    "headers": [text for text in EXTREME_TEXTS if text.isprintable()],
    "json": EXTREME_TEXTS + EXTREME_JSON_VALUES,
    "files": [b"", b"\xff\xd8\xff", b"GIF89a" + b"\xff" * 20, b"<svg/>"],
}


def list_fields(route):
    return [(part, name) for part, fields in get_part_templates(route).items() for name in fields]


ROUTES_WITH_FIELDS = [route for route in ROUTES if list_fields(route)]
ROUTES_WITH_BODIES = [route for route in ROUTES if route.json or route.form or route.has_photo]


def assert_no_server_error(response, description):
    assert response.status_code < 500, f"{description}: {response.text}"
    if response.is_error and response.headers["Content-Type"] == "application/json":
        assert response.json().keys() == {"detail", "code"}, description
        assert len(response.json()["detail"]) < 500, description


def assert_value_is_handled(dataset, route, part, name, value):
    call = dataset.build_call(route, "admin")
    call.parts[part][name] = value
    description = f"{route.name} with {part}.{name}={value!a:.80}"
    response = call.send(dataset.api.client)
    assert_no_server_error(response, description)
    if response.is_success and call.method != "GET":
        assert run_checks(dataset.api.connection) == [], description
        # Otherwise a used key or a reached limit would reject the next value before it is stored.
        dataset.restore_tables()


@pytest.mark.parametrize("route", ROUTES_WITH_FIELDS, ids=lambda route: route.name)
def test_extreme_value_in_each_field(dataset, route):
    for part, name in list_fields(route):
        for value in EXTREME_VALUES.get(part, EXTREME_TEXTS):
            assert_value_is_handled(dataset, route, part, name, value)


@settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=500,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(route=st.sampled_from(ROUTES_WITH_FIELDS), data=st.data())
def test_generated_value_in_any_field(dataset, route, data):
    part, name = data.draw(st.sampled_from(list_fields(route)))
    value = data.draw(STRATEGIES.get(part, TEXTS))

    assert_value_is_handled(dataset, route, part, name, value)


@pytest.mark.parametrize("content_type", CONTENT_TYPES)
def test_malformed_body_on_every_route(dataset, content_type):
    for route in ROUTES_WITH_BODIES:
        for body in MALFORMED_BODIES:
            call = dataset.build_call(route, "admin")
            response = call.send(dataset.api.client, raw_body=body, content_type=content_type)
            assert_no_server_error(response, f"{route.name} with body={body!a:.80}")


@pytest.mark.parametrize("token", ["", "a.b.c", "é" * 10, "x" * 10_000, "eyJhbGciOiJub25lIn0.e30."])
def test_malformed_bearer_token_is_not_signed_in(api, token):
    response = api.client.get("/me", headers={"Authorization": f"Bearer {token}".encode()})

    assert response.status_code == 401


def test_malformed_first_socket_message_closes_the_socket(api):
    auth_messages = [json.dumps({"token": value}) for value in EXTREME_VALUES["json"]]
    close_codes = set()

    for auth_message in [*auth_messages, "", "{", "[" * 20_000]:
        with api.client.websocket_connect("/events") as websocket:
            websocket.send_text(auth_message)
            close_codes.add(websocket.receive()["code"])

    assert close_codes == {4400, 4401}


def test_table_has_every_documented_field(api):
    """Otherwise a new field would get no malformed value."""
    document = api.client.app.openapi()
    routes = {route.name: route for route in ROUTES}
    missing_fields = []
    for path, operations in document["paths"].items():
        for method, operation in operations.items():
            names = {parameter["name"] for parameter in operation.get("parameters", [])}
            for content in operation.get("requestBody", {}).get("content", {}).values():
                [reference, *_] = content["schema"].get("anyOf", [content["schema"]])
                schema = document["components"]["schemas"][reference["$ref"].split("/")[-1]]
                names |= schema["properties"].keys()
            route = routes[f"{method.upper()} {path}"]
            listed_names = {name.lower() for _, name in list_fields(route)}
            missing_fields += [
                (route.name, name) for name in names if name.lower() not in listed_names
            ]

    assert missing_fields == []
