"""The files with which iOS and Android verify that the app may open this host's links."""

from typing import Any

from fastapi import APIRouter

from nods.context import Context

APP_LINK_PATHS = ["/invite/*", "/give/*"]

router = APIRouter()


@router.get("/.well-known/apple-app-site-association")
async def get_apple_app_site_association(context: Context) -> dict[str, Any]:
    """List no app until IOS_TEAM_ID is set."""
    settings = context.settings
    app = {
        "appIDs": [f"{settings.ios_team_id}.{settings.ios_bundle_id}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return {"applinks": {"details": [app] if settings.ios_team_id else []}}


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(context: Context) -> list[dict[str, Any]]:
    """List no app until ANDROID_CERT_FINGERPRINTS is set."""
    fingerprints = context.settings.android_cert_fingerprints
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": context.settings.android_package_name,
            "sha256_cert_fingerprints": [fingerprint.upper() for fingerprint in fingerprints],
        },
    }
    return [statement] if fingerprints else []
