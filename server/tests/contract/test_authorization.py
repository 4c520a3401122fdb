import pytest
from fastapi.routing import iter_route_contexts

from nods.app import create_api
from tests.actions import delete_group, remove_member
from tests.contract.routes import CALLERS, ROUTES
from tests.table_dump import dump_tables

PROTECTED_ROUTES = [route for route in ROUTES if route.expected_statuses[0] == 401]
GROUP_ROUTES = [route for route in ROUTES if route.expected_statuses[:3] == (401, 404, 404)]


def get_statuses(world, routes, caller, **overrides):
    return {route.name: world.get_status(route, caller, **overrides) for route in routes}


def test_table_lists_every_route():
    route_names = {
        f"{method} {route.path}"
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods or []
        if method != "HEAD"
    }

    assert {route.name for route in ROUTES} == route_names


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.name)
def test_each_caller_gets_the_expected_status(world, route):
    statuses = {caller: world.get_status(route, caller) for caller in CALLERS}

    assert statuses == dict(zip(CALLERS, route.expected_statuses, strict=True))


def test_refused_calls_change_no_table(world):
    for route in PROTECTED_ROUTES:
        for caller, status in zip(CALLERS, route.expected_statuses, strict=True):
            if status >= 400:
                world.get_status(route, caller)

    assert dump_tables(world.api.settings.database_url) == world.tables


def test_revoked_session_is_refused_everywhere(world):
    world.actors["admin"].post("/auth/sign-out").raise_for_status()

    statuses = get_statuses(world, PROTECTED_ROUTES, "admin")

    assert statuses == dict.fromkeys(statuses, 401)


def test_expired_session_is_refused_everywhere(world):
    world.api.clock.advance(days=91)

    statuses = get_statuses(world, PROTECTED_ROUTES, "admin")

    assert statuses == dict.fromkeys(statuses, 401)


def test_removed_member_finds_nothing_of_the_group(world):
    remove_member(world.actors["admin"], world.group_id, world.actors["member"]).raise_for_status()

    statuses = get_statuses(world, GROUP_ROUTES, "member")

    assert statuses == dict.fromkeys(statuses, 404)


def test_admin_finds_nothing_of_a_deleted_group(world):
    delete_group(world.actors["admin"], world.group_id).raise_for_status()

    statuses = get_statuses(world, GROUP_ROUTES, "admin")

    assert statuses == dict.fromkeys(statuses, 404)


def test_admin_of_another_group_cannot_reach_records_through_its_path(world):
    nested_routes = [route for route in GROUP_ROUTES if route.name.count("{") == 2]
    other_group_id = world.values["non_member"]["other_group_id"]

    statuses = get_statuses(world, nested_routes, "non_member", group_id=other_group_id)

    assert statuses == dict.fromkeys(statuses, 404)
