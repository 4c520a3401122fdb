import struct
import zlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from nods.photos.images import MAX_UPLOAD_BYTES
from tests.helpers import assert_error, get_json

RED = (200, 30, 30)
BLUE = (30, 30, 200)
WHITE = (255, 255, 255)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_two_color_image(size=(800, 600)):
    """The top half is red and the bottom half is blue."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0], size[1] // 2))
    return image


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


def assert_top_and_bottom_colors(photo, top, bottom):
    for x in (100, 400):
        assert photo.getpixel((x, 100)) == pytest.approx(top, abs=8)
        assert photo.getpixel((x, 400)) == pytest.approx(bottom, abs=8)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "GIF", "BMP", "TIFF"])
def test_each_format_becomes_a_square_jpeg(ann, image_format):
    photo = upload_and_download(ann, encode_image(build_two_color_image(), image_format))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))
    assert_top_and_bottom_colors(photo, RED, BLUE)


def test_multi_picture_jpeg_uses_the_primary_image(ann):
    gain_map = Image.new("RGB", (200, 150))
    content = encode_image(build_two_color_image(), "MPO", save_all=True, append_images=[gain_map])

    assert_top_and_bottom_colors(upload_and_download(ann, content), RED, BLUE)


def test_motion_photo_with_an_appended_video_is_accepted(ann):
    content = encode_image(build_two_color_image()) + b"\0\0\0\x18ftypmp42" + bytes(2_000_000)

    assert_top_and_bottom_colors(upload_and_download(ann, content), RED, BLUE)


def test_file_name_and_content_type_are_ignored(ann):
    content = encode_image(build_two_color_image())

    photo = upload_and_download(ann, content, file_name="IMG_0001.HEIC", content_type="text/plain")

    assert_top_and_bottom_colors(photo, RED, BLUE)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "TIFF"])
@pytest.mark.parametrize(
    ("orientation", "stored_rotation"),
    [
        (3, Image.Transpose.ROTATE_180),
        (5, Image.Transpose.TRANSPOSE),
        (6, Image.Transpose.ROTATE_90),
        (8, Image.Transpose.ROTATE_270),
    ],
)
def test_photo_is_turned_upright(ann, image_format, orientation, stored_rotation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = build_two_color_image().transpose(stored_rotation)

    photo = upload_and_download(ann, encode_image(stored_image, image_format, exif=exif))

    assert_top_and_bottom_colors(photo, RED, BLUE)


def test_metadata_is_removed(ann):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(
        build_two_color_image(), exif=exif, comment="Home", xmp=b"<x/>", icc_profile=icc_profile
    )

    photo = upload_and_download(ann, content)

    assert [key for key in photo.info if not key.startswith("jfif")] == []


def test_embedded_color_profile_is_applied(ann):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_and_blue_swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )
    content = encode_image(build_two_color_image(), icc_profile=red_and_blue_swapped_profile)

    assert_top_and_bottom_colors(upload_and_download(ann, content), BLUE, RED)


def test_corrupt_color_profile_is_ignored(ann):
    content = encode_image(build_two_color_image(), icc_profile=b"corrupt")

    assert_top_and_bottom_colors(upload_and_download(ann, content), RED, BLUE)


@pytest.mark.parametrize(
    ("mode", "value", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", WHITE),
        ("L", 128, "JPEG", (128, 128, 128)),
        ("I;16", 32896, "PNG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
def test_other_color_modes_become_rgb(ann, mode, value, image_format, expected_color):
    content = encode_image(Image.new(mode, (40, 30), value), image_format)

    assert_top_and_bottom_colors(upload_and_download(ann, content), expected_color, expected_color)


def test_photo_of_exactly_64_megapixels_is_accepted(ann):
    content = encode_image(Image.new("L", (8000, 8000), 128))

    assert upload_and_download(ann, content).size == (512, 512)


@pytest.mark.parametrize("side", [8001, 10_000, 60_000])
def test_too_many_pixels_are_refused_before_decoding(ann, side):
    assert_error(upload_photo(ann, build_png_header(side, side)), 422, "photo_too_many_pixels")


@pytest.mark.parametrize("size", [MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES])
def test_file_over_15_megabytes_is_refused(ann, size):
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
def test_unsupported_file_is_refused(ann, content):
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
