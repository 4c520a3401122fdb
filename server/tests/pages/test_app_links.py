APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_lists_the_app_and_only_the_link_paths(api, monkeypatch):
    monkeypatch.setattr(api.settings, "ios_team_id", "TEAM123456")

    response = api.client.get(APPLE_PATH, follow_redirects=False)

    assert response.headers["Content-Type"] == "application/json"
    assert response.json()["applinks"]["details"] == [
        {
            "appIDs": [f"TEAM123456.{api.settings.ios_bundle_id}"],
            "components": [{"/": "/invite/*"}, {"/": "/give/*"}],
        }
    ]


def test_android_file_lists_the_fingerprints_in_upper_case(api, monkeypatch):
    monkeypatch.setattr(api.settings, "android_cert_fingerprints", ["ab:cd", "12:EF"])

    assert api.client.get(ANDROID_PATH, follow_redirects=False).json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": api.settings.android_package_name,
                "sha256_cert_fingerprints": ["AB:CD", "12:EF"],
            },
        }
    ]


def test_unconfigured_files_list_no_app(api):
    assert api.client.get(APPLE_PATH).json() == {"applinks": {"details": []}}
    assert api.client.get(ANDROID_PATH).json() == []
