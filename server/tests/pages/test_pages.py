import re
from uuid import UUID, uuid4

import pytest

from tests.actions import create_invite, preview_invite

PUBLIC_PATHS = ["/", "/help", "/terms", "/privacy", "/delete-account", f"/give/{uuid4()}/{uuid4()}"]
PUBLIC_PATH_IDS = [path.split("/")[1] or "home" for path in PUBLIC_PATHS]


def test_pending_invite_page_shows_the_group_and_opens_the_app(api, ann, group_id):
    invite = create_invite(ann, group_id)

    html = api.client.get(invite["url"]).text

    for expected_text in ("Harbour Café", "Ann Lee", "3 members", "Tap your invite link again"):
        assert expected_text in html
    assert f'href="nods://invite/{invite["token"]}"' in html


def test_link_previews_leave_the_invite_pending(api, ann, group_id):
    invite = create_invite(ann, group_id)

    responses = [api.client.request(method, invite["url"]) for method in ("HEAD", "GET", "GET")]

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert preview_invite(api, invite)["state"] == "pending"


def test_invite_page_escapes_names(api):
    inviter = api.create_user("<script>alert(1)</script>")
    invite = create_invite(inviter, api.create_group(inviter, name='"><b>{{ 7 * 7 }}'))

    html = api.client.get(invite["url"]).text

    assert "<script>" not in html
    assert "<b>" not in html
    assert 'content="Join &#34;&gt;&lt;b&gt;{{ 7 * 7 }}"' in html


def test_invite_url_is_neither_cached_nor_sent_as_a_referrer(api, ann, group_id):
    headers = api.client.get(create_invite(ann, group_id)["url"]).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_expired_invite_page_reveals_no_names(api, ann, group_id):
    invite = create_invite(ann, group_id)
    api.clock.advance(days=14)

    html = api.client.get(invite["url"]).text

    assert "Invite no longer valid" in html
    assert "Harbour" not in html
    assert "Ann" not in html


@pytest.mark.parametrize("token", ["a" * 22, "%22%3E%00"])
def test_unknown_invite_gets_the_same_page_with_404(api, token):
    response = api.client.get(f"/invite/{token}")

    assert response.status_code == 404
    assert "Invite no longer valid" in response.text


def test_give_page_opens_the_app_and_reveals_no_names(api, ann, group_id):
    html = api.client.get(f"/give/{group_id}/{ann.id}").text

    assert f'href="nods://give/{group_id}/{ann.id}"' in html
    assert "Harbour" not in html
    assert "Ann" not in html


@pytest.mark.parametrize("path", ["", UUID(int=1), f"{UUID(int=1)}/cut-off", "%22%3E%00/a/b"])
def test_malformed_give_link_gets_a_page_with_404(api, path):
    response = api.client.get(f"/give/{path}")

    assert response.status_code == 404
    assert "<h1>This link doesn’t work</h1>" in response.text


def test_store_link_appears_only_when_configured(api, monkeypatch):
    monkeypatch.setattr(api.settings, "play_store_url", "https://store.example/nods")

    html = api.client.get("/").text

    assert 'href="https://store.example/nods">Google Play' in html
    assert "App Store" not in html


@pytest.mark.parametrize("path", ["/help", "/terms", "/privacy"])
def test_page_names_the_operator(api, monkeypatch, path):
    monkeypatch.setattr(api.settings, "operator_name", "Harbour & Co")
    monkeypatch.setattr(api.settings, "contact_email", "care@harbour.example")

    html = api.client.get(path).text

    assert "run by Harbour &amp; Co" in html
    assert 'href="mailto:care@harbour.example"' in html


@pytest.mark.parametrize("path", PUBLIC_PATHS, ids=PUBLIC_PATH_IDS)
def test_every_link_and_asset_is_served_by_this_host(api, path):
    response = api.client.get(path)
    urls = set(re.findall(r'(?:href|src)="(?!mailto:|nods:)([^"]+)"', response.text))

    assert "default-src 'none'" in response.headers["Content-Security-Policy"]
    assert all(url.startswith("/") for url in urls)
    assert {api.client.get(url).status_code for url in urls} == {200}


def test_stylesheet_fonts_are_served_by_this_host(api):
    font_urls = re.findall(r'url\("(.+?)"\)', api.client.get("/static/pages.css").text)

    assert [api.client.get(f"/static/{url}").status_code for url in font_urls] == [200] * 3
