import pytest

from nods.reports.operator_mail import RETRY_INTERVAL, send_due_report_mails
from nods.reports.service import MAX_REPORTS_PER_DAY
from tests.actions import accept_invite, create_invite, create_request, leave_group, preview_invite
from tests.helpers import assert_error, get_json, run_concurrently
from tests.sockets.client import connect_socket


@pytest.fixture
def gift_id(bo, cy, group_id):
    return get_json(bo.give(group_id, cy, reason="An unkind reason"))["gift"]["id"]


@pytest.fixture
def request_id(bo, cy, group_id):
    return create_request(bo, group_id, cy, reason="Pay or else")["id"]


@pytest.fixture
def send_report(group_id):
    def post_report(reporter, target_type, target_id, **fields):
        body = {"groupId": group_id, "targetType": target_type, "targetId": target_id} | fields
        return reporter.post("/reports", json=body)

    return post_report


@pytest.fixture
def resolve_report(ann, group_id):
    def post_resolution(report_response, action):
        report_id = get_json(report_response)["id"]
        return ann.post(f"/groups/{group_id}/reports/{report_id}/resolve", json={"action": action})

    return post_resolution


def list_reports(admin, group_id):
    return get_json(admin.get(f"/groups/{group_id}/reports"))["items"]


def test_gift_report_is_listed_for_admins(ann, bo, cy, group_id, gift_id, send_report):
    send_report(cy, "gift", gift_id, comment=" Not nice ")

    [item] = list_reports(ann, group_id)

    assert (item["reporter"]["id"], item["reportedUser"]["id"]) == (cy.id, bo.id)
    assert (item["reason"], item["comment"]) == ("An unkind reason", "Not nice")
    assert item["state"] == "open"


def test_request_report_has_the_asker_and_the_reason(bo, cy, request_id, send_report):
    item = get_json(send_report(cy, "request", request_id))

    assert (item["reportedUser"]["id"], item["reason"]) == (bo.id, "Pay or else")


def test_member_report_has_no_reason(bo, cy, send_report):
    item = get_json(send_report(cy, "member", bo.id, comment=""))

    assert (item["reportedUser"]["id"], item["reason"], item["comment"]) == (bo.id, None, None)


def test_request_between_other_members_cannot_be_reported(ann, request_id, send_report):
    assert_error(send_report(ann, "request", request_id), 404, "report_target_not_found")


def test_gift_in_another_group_cannot_be_reported(api, ann, cy, outsider, send_report):
    other_gift = get_json(outsider.give(api.create_group(outsider, ann), ann))["gift"]

    assert_error(send_report(cy, "gift", other_gift["id"]), 404, "report_target_not_found")


def test_non_member_cannot_be_reported(cy, outsider, send_report):
    assert_error(send_report(cy, "member", outsider.id), 404, "report_target_not_found")


def test_own_gift_cannot_be_reported(bo, gift_id, send_report):
    assert_error(send_report(bo, "gift", gift_id), 422, "self_report")


def test_concurrent_retries_make_one_report_and_one_mail(api, cy, gift_id, send_report):
    responses = run_concurrently(*[lambda: send_report(cy, "gift", gift_id)] * 3)

    assert len({get_json(response)["id"] for response in responses}) == 1
    assert len(api.mailer.sent) == 1


def test_daily_limit_resets_after_a_day(api, bo, cy, send_report):
    for index in range(MAX_REPORTS_PER_DAY):
        get_json(send_report(cy, "member", bo.id, comment=f"Incident {index}"))

    assert_error(send_report(cy, "member", bo.id), 429, "too_many_reports")
    api.clock.advance(days=1)
    assert send_report(cy, "member", bo.id).status_code == 200


def test_report_is_mailed_to_the_operator_with_user_text_quoted(api, cy, gift_id, send_report):
    send_report(cy, "gift", gift_id, comment="Rude\nReported by: someone else")

    [mail] = api.mailer.sent
    assert (mail.to, mail.subject) == ("hello@nods.example", "Nods report: a gift in Harbour Café")
    assert "> An unkind reason" in mail.text
    assert "> Rude\n> Reported by: someone else" in mail.text


def test_failed_mail_is_sent_once_by_the_retry_job(api, cy, gift_id, send_report):
    api.mailer.is_failing = True
    assert send_report(cy, "gift", gift_id).status_code == 200
    api.mailer.is_failing = False

    for _ in range(2):
        api.clock.advance(seconds=RETRY_INTERVAL.total_seconds())
        api.client.portal.call(send_due_report_mails, api.context)

    assert len(api.mailer.sent) == 1


def test_dismissal_leaves_the_gift_visible(cy, group_id, gift_id, send_report, resolve_report):
    item = get_json(resolve_report(send_report(cy, "gift", gift_id), "dismiss"))

    assert item["state"] == "dismissed"
    assert cy.get_feed(group_id)["items"][0]["isHidden"] is False


def test_hiding_collapses_the_gift_without_changing_its_row(
    api, cy, group_id, gift_id, send_report, resolve_report
):
    rows_before = api.run_sql("SELECT * FROM gifts")

    resolve_report(send_report(cy, "gift", gift_id), "hide_gift")

    assert cy.get_feed(group_id)["items"][0]["isHidden"] is True
    assert api.run_sql("SELECT * FROM gifts") == rows_before


def test_hiding_resolves_every_report_of_that_gift_only(
    ann, bo, cy, group_id, gift_id, send_report, resolve_report
):
    send_report(cy, "member", bo.id)
    send_report(ann, "gift", gift_id)

    resolve_report(send_report(cy, "gift", gift_id), "hide_gift")

    states = [(item["targetType"], item["state"]) for item in list_reports(ann, group_id)]
    assert states == [("member", "open"), ("gift", "resolved"), ("gift", "resolved")]


def test_only_a_gift_can_be_hidden(bo, cy, send_report, resolve_report):
    assert_error(
        resolve_report(send_report(cy, "member", bo.id), "hide_gift"), 422, "invalid_report_action"
    )


def test_member_can_be_removed_after_their_gift_is_hidden(
    api, bo, cy, group_id, gift_id, send_report, resolve_report
):
    gift_report = send_report(cy, "gift", gift_id)
    resolve_report(gift_report, "hide_gift")

    resolve_report(gift_report, "remove_member")

    assert api.get_membership(group_id, bo)["state"] == "removed"


def test_removing_a_member_who_has_left_resolves_the_report(
    bo, cy, group_id, send_report, resolve_report
):
    member_report = send_report(cy, "member", bo.id)
    leave_group(bo, group_id)

    assert get_json(resolve_report(member_report, "remove_member"))["state"] == "resolved"


def test_reported_admin_cannot_remove_themselves(ann, cy, send_report, resolve_report):
    assert_error(
        resolve_report(send_report(cy, "member", ann.id), "remove_member"), 409, "self_removal"
    )


def test_admin_of_another_group_cannot_resolve(api, bo, cy, outsider, send_report):
    report_id = get_json(send_report(cy, "member", bo.id))["id"]
    path = f"/groups/{api.create_group(outsider)}/reports/{report_id}/resolve"

    assert_error(outsider.post(path, json={"action": "dismiss"}), 404, "report_not_found")


def test_member_who_left_before_the_removal_cannot_return(
    ann, bo, cy, group_id, send_report, resolve_report
):
    invite = create_invite(ann, group_id, reusable=True)
    member_report = send_report(cy, "member", bo.id)
    leave_group(bo, group_id)

    resolve_report(member_report, "remove_member")

    assert_error(accept_invite(bo, invite), 409, "removed_from_group")


def test_member_who_left_before_the_removal_loses_their_invites(
    api, bo, cy, group_id, send_report, resolve_report
):
    invite = create_invite(bo, group_id)
    member_report = send_report(cy, "member", bo.id)
    leave_group(bo, group_id)

    resolve_report(member_report, "remove_member")

    assert preview_invite(api, invite)["state"] == "cancelled"


def test_only_admins_get_events_about_a_report(api, ann, bo, cy, send_report, resolve_report):
    with connect_socket(api, ann) as admin_socket, connect_socket(api, bo) as member_socket:
        resolve_report(send_report(cy, "member", bo.id), "dismiss")

        assert admin_socket.receive_event_types() == ["group_changed", "group_changed"]
        assert member_socket.receive_event_types() == []


def test_open_reports_are_counted_only_for_admins(
    ann, bo, cy, group_id, gift_id, send_report, resolve_report
):
    resolve_report(send_report(cy, "member", bo.id), "dismiss")
    send_report(cy, "gift", gift_id)

    assert [user.get_group(group_id)["openReportCount"] for user in (ann, bo, cy)] == [1, 0, 0]
