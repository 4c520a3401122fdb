from io import BytesIO

import pytest
from PIL import Image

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


def assert_top_and_bottom_colors(photo, top, bottom):
    for x in (100, 400):
        assert photo.getpixel((x, 100)) == pytest.approx(top, abs=8)
        assert photo.getpixel((x, 400)) == pytest.approx(bottom, abs=8)
