"""API calls that the tests of several features share."""

from uuid import uuid4

from tests.helpers import get_json


def create_invite(actor, group_id, **fields):
    return get_json(actor.post("/invites", json={"groupId": group_id, **fields}))


def accept_invite(actor, invite):
    return actor.post(f"/invites/{invite['token']}/accept")


def preview_invite(api, invite):
    return get_json(api.client.get(f"/invites/{invite['token']}"))


def send_request(asker, group_id, payer, amount=10, reason="Fixed the printer"):
    body = {"groupId": group_id, "toUserId": payer.id, "amount": amount, "reason": reason}
    return asker.post("/requests", json=body)


def create_request(asker, group_id, payer, **fields):
    return get_json(send_request(asker, group_id, payer, **fields))


def pay_request(payer, request, *, key=None, **body):
    headers = {"Idempotency-Key": key or str(uuid4())}
    return payer.post(f"/requests/{request['id']}/pay", json=body, headers=headers)


def decline_request(actor, request):
    return actor.post(f"/requests/{request['id']}/decline")


def cancel_request(actor, request):
    return actor.post(f"/requests/{request['id']}/cancel")


def get_request(actor, request):
    return get_json(actor.get(f"/requests/{request['id']}"))


def list_requests(actor, direction, **parameters):
    return get_json(actor.get("/requests", params={"direction": direction, **parameters}))


def set_role(admin, group_id, user, role):
    return admin.patch(f"/groups/{group_id}/members/{user.id}", json={"role": role})


def remove_member(admin, group_id, user):
    return admin.delete(f"/groups/{group_id}/members/{user.id}")


def leave_group(actor, group_id):
    return remove_member(actor, group_id, actor)


def delete_group(admin, group_id, confirm_name="Harbour Café"):
    return admin.delete(f"/groups/{group_id}", params={"confirmName": confirm_name})


def block_user(blocker, blocked):
    blocker.put(f"/me/blocks/{blocked.id}").raise_for_status()


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)
