"""Converts an uploaded image to a profile photo: square, upright, sRGB and without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from nods.errors import InvalidInputError, PayloadTooLargeError

MAX_UPLOAD_MEGABYTES = 15
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 64
PHOTO_SIZE = (512, 512)
JPEG_QUALITY = 85
MIN_REDUCED_SIDE = 2 * PHOTO_SIZE[0]
REDUCED_ROWS_PER_STRIP = 64

# The JPEG plugin also opens the multi-picture (MPO) files that HDR cameras write.
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "AVIF", "GIF", "BMP", "TIFF"]
SRGB_PROFILE = ImageCms.createProfile("sRGB")


class PhotoTooLargeError(PayloadTooLargeError):
    def __init__(self) -> None:
        super().__init__(
            f"That photo is over {MAX_UPLOAD_MEGABYTES} MB, so please choose a smaller one.",
            code="photo_too_large",
        )


class TooManyPixelsError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            f"That photo is over {MAX_MEGAPIXELS} megapixels, so please choose a smaller one.",
            code="photo_too_many_pixels",
        )


class DamagedPhotoError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("That photo is damaged, so please choose another.", code="photo_damaged")


def convert_photo(upload: BinaryIO) -> bytes:
    """Return the photo as a JPEG file, or raise InvalidInputError."""
    try:
        photo = decode_square_image(upload)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except TooManyPixelsError:
        raise
    except UnidentifiedImageError as error:
        raise InvalidInputError(
            "That file isn’t a photo we can use, so please choose a JPEG or PNG.",
            code="photo_not_an_image",
        ) from error
    # Pillow's decoders report corrupt data with many unrelated exception types.
    except Exception as error:
        raise DamagedPhotoError from error

    # A new image carries none of the upload's metadata, and makes transparent pixels white.
    flattened = Image.new("RGB", PHOTO_SIZE, "white")
    flattened.paste(photo, mask=photo)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def decode_square_image(upload: BinaryIO) -> Image.Image:
    """Return the central square of `upload`, in RGBA at PHOTO_SIZE."""
    with Image.open(upload, formats=ACCEPTED_FORMATS) as original:
        if original.width * original.height > MAX_MEGAPIXELS * 1_000_000:
            raise TooManyPixelsError
        # A JPEG is decoded at down to 1/8 scale, which saves most of the time and memory.
        original.draft(None, PHOTO_SIZE)
        original.load()
        square = reduce_central_square(original).resize(PHOTO_SIZE)
        square.info = original.info
        ImageOps.exif_transpose(square, in_place=True)
        return convert_to_srgb(square, original.info.get("icc_profile"))


def reduce_central_square(image: Image.Image) -> Image.Image:
    """Crop, convert and downscale in strips, since each step would otherwise copy all pixels."""
    factor = max(1, min(image.size) // MIN_REDUCED_SIDE)
    reduced = Image.new("RGBA", (min(image.size) // factor,) * 2)
    side = reduced.width * factor
    left, top = (image.width - side) // 2, (image.height - side) // 2
    strip_height = REDUCED_ROWS_PER_STRIP * factor
    for offset in range(0, side, strip_height):
        strip = image.crop((left, top + offset, left + side, top + offset + strip_height))
        reduced.paste(convert_to_rgba(strip).reduce(factor), (0, offset // factor))
    return reduced


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # convert() clips 16-bit samples rather than scaling them.
        image = image.convert("I").point(lambda sample: sample / 257)
    return image.convert("RGBA")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Phones shoot in Display P3, which looks dull if its profile is simply removed."""
    if not icc_profile:
        return image
    try:
        return ImageCms.profileToProfile(image, BytesIO(icc_profile), SRGB_PROFILE) or image
    except ImageCms.PyCMSError:
        # The profile is corrupt, or describes a grayscale or CMYK original.
        return image
