"""Draws the pass images and the card picture.

No image contains a user's or a group's name, since no single font covers every script.
"""

from functools import cache
from io import BytesIO
from pathlib import Path

import qrcode
from PIL import Image, ImageDraw, ImageFont, ImageOps

from nods.users.tiers import Tier
from nods.wallet.card import NAVY, TIER_PALETTES, WHITE, Card, Color, format_amount

FONT_DIRECTORY = Path(__file__).parent.parent / "static" / "fonts"

COIN_RIM: Color = (0xE0, 0xAC, 0x1B)
COIN_RING: Color = (0xFF, 0xEE, 0xA8)
COIN_FACE_START: Color = (0xFF, 0xE9, 0x94)
COIN_FACE_END: Color = (0xE9, 0xB7, 0x26)

# ImageDraw does not antialias shapes, so they are drawn larger and then downsampled.
SUPERSAMPLING_FACTOR = 4

PASS_SCALE_SUFFIXES = {1: "", 2: "@2x", 3: "@3x"}
ICON_SIZE_POINTS = 38
LOGO_SIZE_POINTS = 40
STRIP_SIZE_POINTS = (375, 144)
# (left, top, diameter), all to the right of the pass's primary field.
STRIP_COINS_POINTS = [(326, 94, 34), (343, 64, 18), (298, 116, 16)]

PICTURE_SIZE = (1080, 1440)
PICTURE_MARGIN = 84
PICTURE_QR_PANEL_SIZE = 680
PICTURE_QR_PANEL_TOP = 540


def load_font(weight: str, size: float) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"Poppins-{weight}.ttf", size)


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def draw_gradient(size: tuple[int, int], start: Color, end: Color) -> Image.Image:
    """Draw a gradient from `start` at the top left to `end` at the bottom right."""
    vertical = Image.linear_gradient("L")
    diagonal = Image.blend(vertical, vertical.transpose(Image.Transpose.TRANSPOSE), 0.5)
    return ImageOps.colorize(diagonal.resize(size, Image.Resampling.BILINEAR), start, end)


def draw_tier_background(size: tuple[int, int], tier: Tier) -> Image.Image:
    palette = TIER_PALETTES[tier]
    return draw_gradient(size, palette.gradient_start, palette.gradient_end)


def draw_rounded_mask(size: int, radius: float) -> Image.Image:
    canvas_size = size * SUPERSAMPLING_FACTOR
    mask = Image.new("L", (canvas_size, canvas_size))
    ImageDraw.Draw(mask).rounded_rectangle(
        (0, 0, canvas_size - 1, canvas_size - 1), radius * SUPERSAMPLING_FACTOR, fill=255
    )
    return mask.reduce(SUPERSAMPLING_FACTOR)


def draw_coin(diameter: int) -> Image.Image:
    size = diameter * SUPERSAMPLING_FACTOR
    center = (size / 2, size / 2)
    coin = draw_gradient((size, size), COIN_FACE_START, COIN_FACE_END)
    draw = ImageDraw.Draw(coin)
    draw.circle(center, size * 0.55, outline=COIN_RIM, width=round(size * 0.1))
    draw.circle(center, size * 0.45, outline=COIN_RING, width=round(size * 0.045))
    letter_baseline = (size / 2, size * 0.69)
    draw.text(letter_baseline, "N", fill=NAVY, font=load_font("Bold", size * 0.54), anchor="ms")
    coin = coin.reduce(SUPERSAMPLING_FACTOR)
    coin.putalpha(draw_rounded_mask(diameter, diameter / 2))
    return coin


def paste_coin(image: Image.Image, *, left: int, top: int, diameter: int) -> None:
    coin = draw_coin(diameter)
    image.paste(coin, (left, top), mask=coin)


def draw_icon(tier: Tier, scale: int) -> Image.Image:
    size = ICON_SIZE_POINTS * scale
    inset = 4 * scale
    icon = draw_tier_background((size, size), tier)
    paste_coin(icon, left=inset, top=inset, diameter=size - 2 * inset)
    return icon


def draw_strip(tier: Tier, scale: int) -> Image.Image:
    width, height = STRIP_SIZE_POINTS
    strip = draw_tier_background((width * scale, height * scale), tier)
    for left, top, diameter in STRIP_COINS_POINTS:
        paste_coin(strip, left=left * scale, top=top * scale, diameter=diameter * scale)
    return strip


@cache
def render_pass_images(tier: Tier) -> dict[str, bytes]:
    """Return the PNG files of a pass by file name. The result is shared: do not mutate it."""
    images = {}
    for scale, suffix in PASS_SCALE_SUFFIXES.items():
        images[f"icon{suffix}.png"] = encode_png(draw_icon(tier, scale))
        images[f"logo{suffix}.png"] = encode_png(draw_coin(LOGO_SIZE_POINTS * scale))
        images[f"strip{suffix}.png"] = encode_png(draw_strip(tier, scale))
    return images


def draw_qr_panel(text: str, size: int) -> Image.Image:
    """Draw the QR code centered on a white square, with a whole number of pixels per module."""
    code = qrcode.QRCode(border=4)
    code.add_data(text)
    code.box_size = size // len(code.get_matrix())
    code_image = code.make_image(fill_color=NAVY, back_color=WHITE).get_image()
    panel = Image.new("RGB", (size, size), WHITE)
    offset = (size - code_image.width) // 2
    panel.paste(code_image, (offset, offset))
    panel.putalpha(draw_rounded_mask(size, radius=44))
    return panel


def render_card_picture(card: Card) -> bytes:
    width, height = PICTURE_SIZE
    picture = draw_tier_background(PICTURE_SIZE, card.tier)
    draw = ImageDraw.Draw(picture)

    def draw_text(x: int, y: int, text: str, weight: str, size: int, anchor: str = "ls") -> None:
        color = TIER_PALETTES[card.tier].text
        draw.text((x, y), text, fill=color, font=load_font(weight, size), anchor=anchor)

    paste_coin(picture, left=PICTURE_MARGIN, top=PICTURE_MARGIN, diameter=120)
    draw_text(PICTURE_MARGIN + 148, 168, "Nods", "Bold", 68)
    draw_text(width - PICTURE_MARGIN, 160, card.tier.upper(), "SemiBold", 44, anchor="rs")

    balances = [
        (PICTURE_MARGIN, "TO GIVE", card.giving_balance),
        (width // 2 - 20, "RECEIVED", card.received_balance),
    ]
    for left, label, amount in balances:
        draw_text(left, 330, label, "SemiBold", 38)
        draw_text(left, 440, format_amount(amount), "Bold", 96)

    panel = draw_qr_panel(card.give_url, PICTURE_QR_PANEL_SIZE)
    picture.paste(panel, ((width - panel.width) // 2, PICTURE_QR_PANEL_TOP), mask=panel)
    draw_text(width // 2, height - 100, "Scan to thank me", "SemiBold", 48, anchor="ms")
    return encode_png(picture)
