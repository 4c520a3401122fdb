import hashlib
import json
import subprocess
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from dev.certificates import PASS_TYPE_IDENTIFIER, TEAM_IDENTIFIER
from tests.helpers import PUBLIC_URL, assert_error
from tests.wallet.helpers import (
    create_links,
    download_pass,
    list_fields,
    read_field_values,
    read_files,
    read_pass_json,
)

pytestmark = pytest.mark.usefixtures("enable_signing")


@pytest.fixture
def verify_signature(certificate_chain, tmp_path):
    def run_openssl(signature, manifest):
        (tmp_path / "signature").write_bytes(signature)
        (tmp_path / "manifest.json").write_bytes(manifest)
        command = "openssl cms -verify -binary -inform DER -in signature -content manifest.json"
        arguments = ["-purpose", "any", "-CAfile", certificate_chain.root_certificate]
        return subprocess.run([*command.split(), *arguments], cwd=tmp_path, capture_output=True)

    return run_openssl


def test_manifest_has_the_digest_of_every_other_file(ann, group_id):
    files = read_files(download_pass(ann, group_id))
    manifest = json.loads(files.pop("manifest.json"))
    del files["signature"]

    assert manifest == {name: hashlib.sha1(content).hexdigest() for name, content in files.items()}


def test_openssl_verifies_the_signature_against_the_root(ann, group_id, verify_signature):
    files = read_files(download_pass(ann, group_id))

    result = verify_signature(files["signature"], files["manifest.json"])

    assert result.returncode == 0, result.stderr


def test_openssl_rejects_a_modified_manifest(ann, group_id, verify_signature):
    files = read_files(download_pass(ann, group_id))

    assert verify_signature(files["signature"], files["manifest.json"] + b" ").returncode != 0


def test_independent_reader_accepts_the_structure(ann, group_id):
    script = Path(__file__).with_name("validatePass.cjs")
    archive = download_pass(ann, group_id).content

    result = subprocess.run(["node", script], input=archive, capture_output=True)

    assert result.returncode == 0, result.stderr
    assert json.loads(result.stdout)["storeCard"]["primaryFields"][0]["value"] == "Ann Lee"


def test_images_have_the_required_sizes(ann, group_id):
    files = read_files(download_pass(ann, group_id))

    for name, (width, height) in {"icon": (38, 38), "logo": (40, 40), "strip": (375, 144)}.items():
        for suffix, scale in {"": 1, "@2x": 2, "@3x": 3}.items():
            image = Image.open(BytesIO(files[f"{name}{suffix}.png"]))
            assert image.size == (width * scale, height * scale)


def test_pass_has_the_certificate_identifiers_and_the_give_link(ann, group_id):
    response = download_pass(ann, group_id)
    pass_json = read_pass_json(response)

    assert response.headers["Content-Type"] == "application/vnd.apple.pkpass"
    assert pass_json["passTypeIdentifier"] == PASS_TYPE_IDENTIFIER
    assert pass_json["teamIdentifier"] == TEAM_IDENTIFIER
    assert pass_json["barcodes"][0]["message"] == f"{PUBLIC_URL}/give/{group_id}/{ann.id}"


def test_field_keys_are_unique(ann, group_id):
    keys = [field["key"] for field in list_fields(read_pass_json(download_pass(ann, group_id)))]

    assert len(keys) == len(set(keys))


def test_pass_has_the_current_balances(ann, bo, group_id):
    ann.give(group_id, bo, 15)
    bo.give(group_id, ann, 7)

    values = read_field_values(download_pass(ann, group_id))

    assert (values["giving"], values["received"]) == ("5N", "7N")
    assert values["asOf"] == "2027-01-13T12:00:00+00:00"


def test_names_in_any_script_are_kept_as_text(api):
    holder = api.create_user('Zoë "李" 🎉')

    response = download_pass(holder, api.create_group(holder, name="קפה הנמל"))

    assert read_field_values(response)["holder"] == 'Zoë "李" 🎉'
    assert read_pass_json(response)["logoText"] == "קפה הנמל"


@pytest.mark.parametrize(
    ("status_points", "tier", "color"),
    [
        (0, "Member", (13, 40, 71)),
        (100, "Silver", (174, 183, 196)),
        (400, "Gold", (212, 175, 55)),
        (1000, "Platinum", (157, 184, 203)),
        (2500, "Black", (5, 6, 8)),
    ],
)
def test_pass_and_artwork_have_the_tier_color(api, ann, group_id, status_points, tier, color):
    api.run_sql("UPDATE users SET status_points = %s", status_points)

    response = download_pass(ann, group_id)

    assert read_field_values(response)["tier"] == tier
    assert read_pass_json(response)["backgroundColor"] == f"rgb{color}"
    strip = Image.open(BytesIO(read_files(response)["strip.png"]))
    assert strip.getpixel((0, 0)) == pytest.approx(color, abs=1)


def test_adding_again_replaces_the_same_pass(api, ann, group_id):
    first = read_pass_json(download_pass(ann, group_id))
    api.clock.advance(days=30)

    second = read_pass_json(download_pass(ann, group_id))

    assert second["serialNumber"] == first["serialNumber"]
    assert second["authenticationToken"] == first["authenticationToken"]


@pytest.mark.parametrize("link_name", ["passUrl", "imageUrl"])
def test_link_works_repeatedly_for_five_minutes(api, ann, group_id, link_name):
    url = create_links(ann, group_id)[link_name]
    api.clock.advance(seconds=299)
    assert [api.client.get(url).status_code for _ in range(2)] == [200, 200]

    api.clock.advance(seconds=1)

    assert_error(api.client.get(url), 404, "card_link_not_valid")


def test_link_stops_working_when_the_holder_is_removed(api, ann, bo, group_id):
    url = create_links(bo, group_id)["passUrl"]

    ann.delete(f"/groups/{group_id}/members/{bo.id}")

    assert_error(api.client.get(url), 404, "card_link_not_valid")


def test_session_and_download_tokens_are_not_interchangeable(api, ann, group_id):
    session_token = ann.token
    ann.token = create_links(ann, group_id)["passUrl"].split("/")[-2]

    assert_error(ann.get("/me"), 401, "not_signed_in")
    response = api.client.get(f"/wallet/downloads/{session_token}/card.pkpass")
    assert_error(response, 404, "card_link_not_valid")
