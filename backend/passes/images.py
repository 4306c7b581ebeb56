"""Draws the QR code, the image that residents share, and the logo of wallet passes."""

from functools import cache
from io import BytesIO
from pathlib import Path

import segno
from django.utils.translation import gettext as _
from PIL import Image, ImageDraw, ImageFont

from common.design import load_design_tokens
from passes import formatting
from passes.models import Pass

FONT_PATH = Path(__file__).parent / "assets" / "Inter-SemiBold.ttf"
LOGO_PATH = Path(__file__).parent / "static" / "passes" / "logo.png"

CARD_WIDTH, CARD_HEIGHT = 1080, 1440
CARD_MARGIN = 40
CONTENT_LEFT = 110
CONTENT_WIDTH = CARD_WIDTH - 2 * CONTENT_LEFT
QR_TOP, QR_SIZE = 390, 700
MIN_FONT_SCALE = 0.65


def create_qr_code(guest_pass: Pass) -> segno.QRCode:
    return segno.make_qr(guest_pass.code, error="m")


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


@cache
def load_logo(size: int) -> Image.Image:
    with Image.open(LOGO_PATH) as logo:
        return logo.crop(logo.getbbox()).resize((size, size), Image.Resampling.LANCZOS)


def draw_icon(size: int) -> Image.Image:
    icon = Image.new("RGB", (size, size), load_design_tokens()["colors"]["dark"]["background"])
    margin = size // 5
    logo = load_logo(size - 2 * margin)
    icon.paste(logo, (margin, margin), logo)
    return icon


@cache
def draw_blank_card() -> Image.Image:
    """Draws at twice the size, because Pillow does not antialias shapes."""
    tokens = load_design_tokens()
    colors, size = tokens["colors"]["dark"], (2 * CARD_WIDTH, 2 * CARD_HEIGHT)
    gradient = Image.new("RGB", (2, 2), tokens["gradient"][1])
    ImageDraw.Draw(gradient).point((0, 0), tokens["gradient"][0])
    ImageDraw.Draw(gradient).point((1, 1), tokens["gradient"][2])
    box = (2 * CARD_MARGIN, 2 * CARD_MARGIN, size[0] - 2 * CARD_MARGIN, size[1] - 2 * CARD_MARGIN)
    outline = Image.new("L", size)
    ImageDraw.Draw(outline).rounded_rectangle(box, 150, outline=255, width=8)
    card = Image.new("RGB", size, colors["background"])
    draw = ImageDraw.Draw(card)
    draw.rounded_rectangle(box, 150, colors["surface"])
    qr_box = (CARD_WIDTH - QR_SIZE, 2 * QR_TOP, CARD_WIDTH + QR_SIZE, 2 * (QR_TOP + QR_SIZE))
    draw.rounded_rectangle(qr_box, 96, tokens["qr"]["background"])
    card.paste(gradient.resize(size, Image.Resampling.BILINEAR), mask=outline)
    card = card.reduce(2)
    card.paste(load_logo(56), (CONTENT_LEFT, 104), load_logo(56))
    return card


def draw_line(
    card: Image.Image, text: str, position: tuple[int, int], size: int, color_name: str
) -> None:
    """Fits `text` to the card's width: first with a smaller size, then with an ellipsis."""
    text = " ".join(text.split())[:120]
    max_width = CONTENT_LEFT + CONTENT_WIDTH - position[0]
    font = ImageFont.truetype(FONT_PATH, size)
    if (width := font.getlength(text)) > max_width:
        font = font.font_variant(size=int(size * max(MIN_FONT_SCALE, max_width / width - 0.02)))
    while font.getlength(text) > max_width:
        text = text[:-2].rstrip() + "…"
    color = load_design_tokens()["colors"]["dark"][color_name]
    ImageDraw.Draw(card).text(position, text, color, font, anchor="ls")


def draw_qr_code(card: Image.Image, guest_pass: Pass) -> None:
    qr_code, output = create_qr_code(guest_pass), BytesIO()
    # The white tile around the code is its quiet zone of four modules.
    scale = QR_SIZE // int(qr_code.symbol_size(border=4)[0])
    qr_code.save(output, kind="png", scale=scale, border=0)
    with Image.open(output) as image:
        inset = (QR_SIZE - image.width) // 2
        card.paste(image, ((CARD_WIDTH - QR_SIZE) // 2 + inset, QR_TOP + inset))


def render_share_image(guest_pass: Pass) -> bytes:
    """Omits the label, because the font has no emoji."""
    card, property = draw_blank_card().copy(), guest_pass.property
    title = f"{formatting.format_kind(guest_pass)} · {formatting.format_unit(guest_pass)}"
    draw_line(card, property.name, (CONTENT_LEFT + 80, 148), 42, "textPrimary")
    draw_line(card, title, (CONTENT_LEFT, 266), 58, "textPrimary")
    draw_line(
        card, formatting.format_entrances(guest_pass), (CONTENT_LEFT, 328), 36, "textSecondary"
    )
    draw_qr_code(card, guest_pass)
    for left, heading, at in [
        (CONTENT_LEFT, _("From"), guest_pass.valid_from),
        (CARD_WIDTH // 2 + 20, _("Until"), guest_pass.valid_to),
    ]:
        draw_line(card, heading.upper(), (left, 1176), 26, "textSecondary")
        draw_line(card, formatting.format_instant(at, property), (left, 1228), 34, "textPrimary")
    hint = formatting.format_weekly_window(guest_pass) or formatting.format_instruction(guest_pass)
    draw_line(card, hint, (CONTENT_LEFT, 1320), 28, "accentText")
    return encode_png(card)
