from dataclasses import dataclass, replace

import pytest
from psycopg.types.json import Jsonb

from dev.certificates import PASS_TYPE_IDENTIFIER, write_certificate_chain
from nods.rate_limit import WriteRateLimiter
from nods.wallet.signing import load_pass_signer
from tests.actions import create_invite, create_request, leave_group
from tests.auth.sign_in_steps import start_challenge
from tests.contract.calls import build_call, build_photo
from tests.contract.routes import CALLERS
from tests.helpers import START_TIME, Api, delete_all_rows, get_json
from tests.table_dump import dump_tables
from tests.wallet.helpers import build_wallet_settings, create_links


@dataclass
class Dataset:
    """One group with one of everything, and for each of CALLERS the values that refer to it."""

    api: Api
    actors: dict
    values: dict
    tables: dict

    @property
    def group_id(self):
        return self.values["admin"]["group_id"]

    def restore_tables(self):
        delete_all_rows(self.api.connection)
        insertions = ", ".join(
            f"{name}_rows AS (INSERT INTO {name}"
            f" SELECT * FROM jsonb_populate_recordset(NULL::{name}, %s))"
            for name in self.tables
        )
        self.api.run_sql(f"WITH {insertions} SELECT", *map(Jsonb, self.tables.values()))

    def build_call(self, route, caller, **overrides):
        return build_call(route, self.values[caller] | overrides)

    def get_status(self, route, caller, **overrides):
        return self.build_call(route, caller, **overrides).send(self.api.client).status_code


def create_own_records(actor, other_member, group_id):
    return {
        "request_id": create_request(other_member, group_id, actor, amount=1)["id"],
        "outgoing_request_id": create_request(actor, group_id, other_member)["id"],
        "invite_id": create_invite(actor, group_id)["id"],
    }


def create_shared_records(api, admin, other_member, group_id):
    get_json(admin.post(f"/groups/{group_id}/leaderboard", json={"leaderboardOn": True}))
    report = {"groupId": group_id, "targetType": "member", "targetId": admin.id}
    credential = get_json(other_member.post("/auth/device-credentials"))
    photo = get_json(other_member.put("/me/photo", files={"file": build_photo()}))
    download_url = create_links(other_member, group_id)["imageUrl"]
    [wallet_pass] = api.run_sql("SELECT * FROM wallet_passes")
    return {
        "group_id": group_id,
        "user_id": other_member.id,
        "gift_id": get_json(other_member.give(group_id, admin))["gift"]["id"],
        "token": create_invite(admin, group_id, reusable=True)["token"],
        "report_id": get_json(other_member.post("/reports", json=report))["id"],
        "challenge_id": start_challenge(api).id,
        "credential": credential["credential"],
        "credential_id": credential["id"],
        "photo_id": photo["photoUrl"].split("/")[-1],
        "download_token": download_url.split("/")[-2],
        "pass_type": PASS_TYPE_IDENTIFIER,
        "serial_number": str(wallet_pass["serial_number"]),
        "pass_token": wallet_pass["authentication_token"],
    }


def create_dataset(api):
    actors = {caller: api.create_user() for caller in CALLERS if caller != "signed_out"}
    admin, other_member = actors["admin"], api.create_user()
    group_id = api.create_group(admin, actors["member"], actors["former_member"], other_member)
    own_values = {
        caller: create_own_records(actors[caller], other_member, group_id)
        for caller in ("former_member", "member", "admin")
    }
    shared_values = create_shared_records(api, admin, other_member, group_id)
    shared_values["other_group_id"] = api.create_group(actors["non_member"], name="Elsewhere")
    leave_group(actors["former_member"], group_id).raise_for_status()
    # Lets the invites be resent.
    api.run_sql("UPDATE invites SET last_sent_at = last_sent_at - interval '1 hour'")

    values = {
        caller: shared_values
        | own_values.get(caller, own_values["member"])
        | {
            "caller": caller,
            "device_id": f"device-{caller}",
            "session_token": actors[caller].token if caller in actors else None,
        }
        for caller in CALLERS
    }
    return Dataset(api, actors, values, dump_tables(api.settings.database_url))


@pytest.fixture(scope="session")
def shared_dataset(shared_api):
    delete_all_rows(shared_api.connection)
    shared_api.clock.fixed_time = START_TIME
    shared_api.mailer.is_failing = False
    return create_dataset(shared_api)


@pytest.fixture(scope="session")
def contract_pass_signer(tmp_path_factory):
    chain = write_certificate_chain(tmp_path_factory.mktemp("certificates"))
    return load_pass_signer(build_wallet_settings(chain))


@pytest.fixture
def dataset(api, shared_dataset, contract_pass_signer, monkeypatch):
    # The same users write in every test, and the clock is fixed.
    rate_limiter = WriteRateLimiter(api.settings.max_writes_per_minute)
    state = api.client.app.state
    monkeypatch.setattr(state, "context", replace(api.context, write_rate_limiter=rate_limiter))
    monkeypatch.setattr(state, "pass_signer", contract_pass_signer)
    shared_dataset.restore_tables()
    return shared_dataset
