import pytest
from fastapi.routing import iter_route_contexts

from nods.app import create_api
from tests.actions import delete_group, remove_member
from tests.contract.routes import CALLERS, ROUTES
from tests.table_dump import dump_tables

PROTECTED_ROUTES = [route for route in ROUTES if route.expected_statuses[0] == 401]
GROUP_ROUTES = [route for route in ROUTES if route.expected_statuses[:3] == (401, 404, 404)]


def get_statuses(dataset, routes, caller, **overrides):
    return {route.name: dataset.get_status(route, caller, **overrides) for route in routes}


def test_table_lists_every_route():
    route_names = {
        f"{method} {route.path_format}"
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods or []
        if method != "HEAD"
    }

    assert {route.name for route in ROUTES} == route_names


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.name)
def test_each_caller_gets_the_expected_status(dataset, route):
    statuses = {caller: dataset.get_status(route, caller) for caller in CALLERS}

    assert statuses == dict(zip(CALLERS, route.expected_statuses, strict=True))


def test_rejected_calls_change_no_table(dataset):
    for route in PROTECTED_ROUTES:
        for caller, status in zip(CALLERS, route.expected_statuses, strict=True):
            if status >= 400:
                dataset.get_status(route, caller)

    assert dump_tables(dataset.api.settings.database_url) == dataset.tables


def test_revoked_session_is_rejected_everywhere(dataset):
    dataset.actors["admin"].post("/auth/sign-out").raise_for_status()

    statuses = get_statuses(dataset, PROTECTED_ROUTES, "admin")

    assert statuses == dict.fromkeys(statuses, 401)


def test_expired_session_is_rejected_everywhere(dataset):
    dataset.api.clock.advance(days=91)

    statuses = get_statuses(dataset, PROTECTED_ROUTES, "admin")

    assert statuses == dict.fromkeys(statuses, 401)


def test_removed_member_gets_404_on_every_group_route(dataset):
    remove_member(
        dataset.actors["admin"], dataset.group_id, dataset.actors["member"]
    ).raise_for_status()

    statuses = get_statuses(dataset, GROUP_ROUTES, "member")

    assert statuses == dict.fromkeys(statuses, 404)


def test_admin_gets_404_on_every_route_of_a_deleted_group(dataset):
    delete_group(dataset.actors["admin"], dataset.group_id).raise_for_status()

    statuses = get_statuses(dataset, GROUP_ROUTES, "admin")

    assert statuses == dict.fromkeys(statuses, 404)


def test_admin_of_another_group_cannot_reach_records_through_its_path(dataset):
    nested_routes = [route for route in GROUP_ROUTES if route.name.count("{") == 2]
    other_group_id = dataset.values["non_member"]["other_group_id"]

    statuses = get_statuses(dataset, nested_routes, "non_member", group_id=other_group_id)

    assert statuses == dict.fromkeys(statuses, 404)
