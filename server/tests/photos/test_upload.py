import struct
import zlib
from io import BytesIO

import pytest
from PIL import Image, ImageFile

from nods.photos import converter
from nods.photos.images import MAX_UPLOAD_BYTES
from tests.helpers import assert_error, get_json
from tests.photos.helpers import (
    BLUE,
    RED,
    assert_top_and_bottom_colors,
    build_two_color_image,
    encode_image,
)


def build_png_header(width, height):
    """A PNG that declares its dimensions and has no pixel data."""

    def build_chunk(content):
        return (
            struct.pack(">I", len(content) - 4) + content + struct.pack(">I", zlib.crc32(content))
        )

    header = b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + build_chunk(header) + build_chunk(b"IDAT")


def upload_photo(user, content, file_name="photo.jpg", content_type="image/jpeg"):
    return user.put("/me/photo", files={"file": (file_name, content, content_type)})


def upload_and_download(user, content, **options):
    photo_url = get_json(upload_photo(user, content, **options))["photoUrl"]
    return Image.open(BytesIO(user.client.get(photo_url).content))


def test_file_name_and_content_type_are_ignored(ann):
    content = encode_image(build_two_color_image())

    photo = upload_and_download(ann, content, file_name="IMG_0001.HEIC", content_type="text/plain")

    assert_top_and_bottom_colors(photo, RED, BLUE)


def test_worker_process_decodes_no_pixels(ann, monkeypatch):
    monkeypatch.delattr(ImageFile.ImageFile, "load")

    assert upload_photo(ann, encode_image(build_two_color_image(), "PNG")).status_code == 200


def test_conversion_past_the_timeout_is_rejected(ann, monkeypatch):
    monkeypatch.setattr(converter, "CONVERSION_TIMEOUT_SECONDS", 0)

    assert_error(upload_photo(ann, encode_image(build_two_color_image())), 422, "photo_damaged")


def test_photo_of_exactly_64_megapixels_is_accepted(ann):
    content = encode_image(Image.new("L", (8000, 8000), 128))

    assert upload_and_download(ann, content).size == (512, 512)


@pytest.mark.parametrize("side", [8001, 10_000, 60_000])
def test_too_many_pixels_are_rejected_before_decoding(ann, side):
    assert_error(upload_photo(ann, build_png_header(side, side)), 422, "photo_too_many_pixels")


@pytest.mark.parametrize("size", [MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES])
def test_file_over_15_megabytes_is_rejected(ann, size):
    response = upload_photo(ann, bytes(size))

    assert_error(
        response,
        413,
        "photo_too_large",
        "That photo is over 15 MB, so please choose a smaller one.",
    )


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"%PDF-1.7",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        b"%!PS-Adobe-3.0 EPSF-3.0\n%%BoundingBox: 0 0 1 1",
        b"\0\0\0\x18ftypheic\0\0\0\0mif1heic",
    ],
    ids=["empty", "pdf", "svg", "eps", "heic"],
)
def test_unsupported_file_is_rejected(ann, content):
    assert_error(upload_photo(ann, content), 422, "photo_not_an_image")


def test_truncated_upload_keeps_the_previous_photo(ann):
    content = encode_image(build_two_color_image())
    photo_url = get_json(upload_photo(ann, content))["photoUrl"]

    assert_error(upload_photo(ann, content[: len(content) // 2]), 422, "photo_damaged")
    assert get_json(ann.get("/me"))["photoUrl"] == photo_url


def test_replacement_deletes_the_previous_photo(api, ann):
    content = encode_image(build_two_color_image())
    previous_url = get_json(upload_photo(ann, content))["photoUrl"]

    upload_photo(ann, content)

    assert_error(api.client.get(previous_url), 404, "photo_not_found")
    assert api.count_rows("photos") == 1


def test_removal_deletes_the_photo(api, ann):
    upload_photo(ann, encode_image(build_two_color_image()))

    assert get_json(ann.delete("/me/photo")) == {"photoUrl": None}
    assert get_json(ann.get("/me"))["photoUrl"] is None
    assert api.count_rows("photos") == 0


def test_other_members_get_a_cacheable_photo(api, ann, bo, group_id):
    upload_photo(ann, encode_image(build_two_color_image()))
    members = get_json(bo.get(f"/groups/{group_id}/members"))["items"]

    response = api.client.get(members[0]["photoUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"
    assert "immutable" in response.headers["Cache-Control"]
