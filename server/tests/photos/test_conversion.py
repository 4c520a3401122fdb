from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from nods.photos.images import convert_photo
from tests.photos.helpers import (
    BLUE,
    RED,
    WHITE,
    assert_top_and_bottom_colors,
    build_two_color_image,
    encode_image,
)


def convert_and_open(content):
    return Image.open(BytesIO(convert_photo(BytesIO(content))))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "GIF", "BMP", "TIFF"])
def test_each_format_becomes_a_square_jpeg(image_format):
    photo = convert_and_open(encode_image(build_two_color_image(), image_format))

    assert (photo.format, photo.size) == ("JPEG", (512, 512))
    assert_top_and_bottom_colors(photo, RED, BLUE)


def test_multi_picture_jpeg_uses_the_primary_image():
    gain_map = Image.new("RGB", (200, 150))
    content = encode_image(build_two_color_image(), "MPO", save_all=True, append_images=[gain_map])

    assert_top_and_bottom_colors(convert_and_open(content), RED, BLUE)


def test_motion_photo_with_an_appended_video_is_accepted():
    content = encode_image(build_two_color_image()) + b"\0\0\0\x18ftypmp42" + bytes(2_000_000)

    assert_top_and_bottom_colors(convert_and_open(content), RED, BLUE)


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
def test_photo_is_turned_upright(image_format, orientation, stored_rotation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored_image = build_two_color_image().transpose(stored_rotation)

    photo = convert_and_open(encode_image(stored_image, image_format, exif=exif))

    assert_top_and_bottom_colors(photo, RED, BLUE)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(
        build_two_color_image(), exif=exif, comment="Home", xmp=b"<x/>", icc_profile=icc_profile
    )

    photo = convert_and_open(content)

    assert [key for key in photo.info if not key.startswith("jfif")] == []


def test_embedded_color_profile_is_applied():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_and_blue_swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )
    content = encode_image(build_two_color_image(), icc_profile=red_and_blue_swapped_profile)

    assert_top_and_bottom_colors(convert_and_open(content), BLUE, RED)


def test_corrupt_color_profile_is_ignored():
    content = encode_image(build_two_color_image(), icc_profile=b"corrupt")

    assert_top_and_bottom_colors(convert_and_open(content), RED, BLUE)


@pytest.mark.parametrize(
    ("mode", "value", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", WHITE),
        ("L", 128, "JPEG", (128, 128, 128)),
        ("I;16", 32896, "PNG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
def test_other_color_modes_become_rgb(mode, value, image_format, expected_color):
    content = encode_image(Image.new(mode, (40, 30), value), image_format)

    assert_top_and_bottom_colors(convert_and_open(content), expected_color, expected_color)


def test_large_image_is_reduced_without_aliasing():
    black_and_white_rows = Image.frombytes("L", (1, 3000), b"\x00\xff" * 1500)
    content = encode_image(black_and_white_rows.resize((3000, 3000)), "PNG")

    darkest, lightest = convert_and_open(content).convert("L").getextrema()

    assert 96 < darkest <= lightest < 160
