def register_token(actor, token, *, device_id="phone", platform="ios"):
    body = {"deviceId": device_id, "token": token, "platform": platform}
    return actor.put("/me/push-token", json=body)


def wait_for_push_messages(api):
    api.client.portal.call(api.client.app.state.push_dispatcher.wait_until_idle)
    return api.push_gateway.sent


def wait_for_pushed_tokens(api):
    return sorted(message.token for message in wait_for_push_messages(api))


def wait_for_pushed_kinds(api):
    return sorted(message.data["kind"] for message in wait_for_push_messages(api))
