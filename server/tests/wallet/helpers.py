import json
from io import BytesIO
from zipfile import ZipFile

from tests.helpers import build_settings, get_json


def build_wallet_settings(certificate_chain, **overrides):
    paths = {
        "wallet_certificate_path": certificate_chain.certificate,
        "wallet_key_path": certificate_chain.key,
        "wallet_intermediate_path": certificate_chain.intermediate_certificate,
    }
    return build_settings("postgresql:///unused", **paths | overrides)


def create_links(user, group_id):
    return get_json(user.post(f"/groups/{group_id}/wallet-pass"))


def download_pass(user, group_id):
    return user.client.get(create_links(user, group_id)["passUrl"])


def read_files(response):
    assert response.status_code == 200, response.text
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def read_pass_json(response):
    return json.loads(read_files(response)["pass.json"])


def list_fields(pass_json):
    return [field for fields in pass_json["storeCard"].values() for field in fields]


def read_field_values(response):
    return {field["key"]: field["value"] for field in list_fields(read_pass_json(response))}
