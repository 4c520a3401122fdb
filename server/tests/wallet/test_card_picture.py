import cv2
import numpy as np
import pytest

from nods.users.tiers import TIER_MIN_POINTS
from tests.helpers import PUBLIC_URL
from tests.wallet.helpers import create_links


def download_picture(user, group_id):
    return user.client.get(create_links(user, group_id)["imageUrl"]).content


def test_only_the_picture_is_offered_without_a_certificate(api, ann, group_id):
    links = create_links(ann, group_id)

    assert links["passUrl"] is None
    assert api.client.get(links["imageUrl"]).headers["Content-Type"] == "image/png"


@pytest.mark.parametrize("tier", TIER_MIN_POINTS)
def test_qr_code_decodes_to_the_give_link(api, ann, group_id, tier):
    api.run_sql("UPDATE users SET status_points = %s", TIER_MIN_POINTS[tier])
    picture = np.frombuffer(download_picture(ann, group_id), np.uint8)

    text, _, _ = cv2.QRCodeDetectorAruco().detectAndDecode(cv2.imdecode(picture, cv2.IMREAD_COLOR))

    assert text == f"{PUBLIC_URL}/give/{group_id}/{ann.id}"


def test_picture_changes_with_the_balance(ann, bo, group_id):
    picture_before = download_picture(ann, group_id)
    assert download_picture(ann, group_id) == picture_before

    bo.give(group_id, ann)

    assert download_picture(ann, group_id) != picture_before
