import pytest

from nods.wallet.service import MAX_REGISTRATIONS_PER_PASS
from tests.actions import delete_group, leave_group
from tests.helpers import assert_error, get_json
from tests.wallet.helpers import download_pass, read_field_values, read_pass_json


class Wallet:
    """A device that calls the web service using only what its pass contains."""

    def __init__(self, client, pass_json):
        self.client = client
        self.base_url = f"{pass_json['webServiceURL']}/v1"
        self.pass_type = pass_json["passTypeIdentifier"]
        self.serial_number = pass_json["serialNumber"]
        self.headers = {"Authorization": f"ApplePass {pass_json['authenticationToken']}"}
        self.device_id = "device1"

    @property
    def registrations_url(self):
        return f"{self.base_url}/devices/{self.device_id}/registrations/{self.pass_type}"

    def register_pass(self):
        url = f"{self.registrations_url}/{self.serial_number}"
        return self.client.post(url, headers=self.headers, json={"pushToken": "a1b2"})

    def unregister_pass(self):
        url = f"{self.registrations_url}/{self.serial_number}"
        return self.client.delete(url, headers=self.headers)

    def list_updates(self, **parameters):
        return self.client.get(self.registrations_url, params=parameters)

    def fetch_pass(self):
        url = f"{self.base_url}/passes/{self.pass_type}/{self.serial_number}"
        return self.client.get(url, headers=self.headers)


@pytest.fixture
def wallet(api, enable_signing, bo, group_id):
    return Wallet(api.client, read_pass_json(download_pass(bo, group_id)))


@pytest.fixture
def update_tag(wallet):
    wallet.register_pass()
    return get_json(wallet.list_updates())["lastUpdated"]


def test_registration_is_201_then_200(wallet):
    assert [wallet.register_pass().status_code for _ in range(2)] == [201, 200]


def test_unregistered_pass_is_not_listed(wallet):
    wallet.register_pass()

    assert wallet.unregister_pass().status_code == 200
    assert wallet.list_updates().status_code == 204


def test_registrations_per_pass_are_limited(api, wallet):
    for index in range(MAX_REGISTRATIONS_PER_PASS + 1):
        api.clock.advance(seconds=1)
        wallet.device_id = f"device{index}"
        wallet.register_pass()

    assert api.count_rows("pass_registrations") == MAX_REGISTRATIONS_PER_PASS
    assert wallet.list_updates().status_code == 200


@pytest.mark.parametrize("call", [Wallet.register_pass, Wallet.unregister_pass, Wallet.fetch_pass])
def test_another_pass_token_is_rejected(api, ann, group_id, wallet, call):
    wallet.headers = Wallet(api.client, read_pass_json(download_pass(ann, group_id))).headers

    assert_error(call(wallet), 401, "pass_not_authorized")


def test_missing_token_is_rejected(wallet):
    wallet.headers = {}

    assert_error(wallet.fetch_pass(), 401, "pass_not_authorized")


def test_unknown_pass_type_is_rejected(wallet):
    wallet.pass_type = "pass.example.other"

    assert_error(wallet.fetch_pass(), 404, "pass_type_not_found")


def test_unchanged_pass_is_not_listed(api, wallet, update_tag):
    api.clock.advance(hours=1)

    assert wallet.list_updates(passesUpdatedSince=update_tag).status_code == 204


def test_gift_in_the_same_second_lists_the_pass(ann, bo, group_id, wallet, update_tag):
    ann.give(group_id, bo)

    updates = get_json(wallet.list_updates(passesUpdatedSince=update_tag))

    assert updates["serialNumbers"] == [wallet.serial_number]


def test_allowance_owed_updates_the_pass(api, wallet, update_tag):
    api.clock.advance(days=1)

    assert wallet.list_updates(passesUpdatedSince=update_tag).status_code == 200
    assert read_field_values(wallet.fetch_pass())["giving"] == "40N"


def test_if_modified_since_hides_no_change_in_the_same_second(ann, bo, group_id, wallet):
    wallet.headers["If-Modified-Since"] = wallet.fetch_pass().headers["Last-Modified"]

    ann.give(group_id, bo, 9)

    assert read_field_values(wallet.fetch_pass())["received"] == "9N"


def test_leaving_voids_the_pass_and_removes_the_group_data(bo, group_id, wallet, update_tag):
    leave_group(bo, group_id)

    pass_json = read_pass_json(wallet.fetch_pass())

    assert wallet.list_updates(passesUpdatedSince=update_tag).status_code == 200
    assert pass_json["voided"] is True
    assert "barcodes" not in pass_json
    assert "Harbour" not in str(pass_json)


def test_group_deletion_voids_the_pass(ann, group_id, wallet):
    delete_group(ann, group_id)

    assert read_pass_json(wallet.fetch_pass())["voided"] is True


def test_account_deletion_voids_the_pass_and_deletes_its_registrations(api, bo, wallet):
    wallet.register_pass()

    bo.delete("/me")

    assert read_pass_json(wallet.fetch_pass())["voided"] is True
    assert api.count_rows("pass_registrations") == 0


def test_rejoining_reactivates_the_pass(api, bo, group_id, wallet):
    leave_group(bo, group_id)

    api.add_member(group_id, bo)

    assert "voided" not in read_pass_json(wallet.fetch_pass())
