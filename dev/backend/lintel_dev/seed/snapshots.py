"""Draws a door camera's picture of a visitor."""

import io
import random

from PIL import Image, ImageDraw, ImageFilter

SIZE = (640, 480)
# Drawn larger and reduced, because ImageDraw does not antialias.
SCALE = 2
SKY_COLORS = [("#9DB8D9", "#E9DCC6"), ("#2B3560", "#C9826B"), ("#7F97A8", "#CFD6D4")]
SKIN_COLORS = ["#E8B796", "#B57B55", "#7A4E33", "#D9A07A"]
HAIR_COLORS = ["#231A16", "#4A2F1F", "#8B8680", "#15131A"]
JACKET_COLORS = ["#2F4B7C", "#7A3B2E", "#33584A", "#B8862B", "#3C3F4A"]


def draw_street(generator: random.Random) -> Image.Image:
    top_color, bottom_color = generator.choice(SKY_COLORS)
    size = (SIZE[0] * SCALE, SIZE[1] * SCALE)
    image = Image.composite(
        Image.new("RGB", size, bottom_color),
        Image.new("RGB", size, top_color),
        Image.linear_gradient("L").resize(size),
    )
    draw = ImageDraw.Draw(image)
    for left in range(-60, size[0], 230):
        top = generator.randint(120, 380)
        draw.rectangle((left, top, left + 210, 760), generator.choice(["#5C5663", "#7B6258"]))
        for y in range(top + 40, 700, 100):
            for x in (left + 35, left + 125):
                draw.rectangle((x, y, x + 50, y + 60), generator.choice(["#F2D49B", "#39404F"]))
    draw.rectangle((0, 760, *size), "#4A4C54")
    for x in (40, 1080):
        draw.ellipse((x - 130, 470, x + 270, 830), "#3D5C45")
    return image.filter(ImageFilter.GaussianBlur(12))


def draw_visitor(draw: ImageDraw.ImageDraw, generator: random.Random, has_parcel: bool) -> None:
    x = 640 + generator.randint(-50, 50)
    skin, hair = generator.choice(SKIN_COLORS), generator.choice(HAIR_COLORS)
    draw.ellipse((x - 145, 190, x + 145, generator.choice([470, 680])), hair)
    draw.rounded_rectangle((x - 290, 620, x + 290, 1200), 190, generator.choice(JACKET_COLORS))
    draw.rounded_rectangle((x - 52, 500, x + 52, 680), 50, skin)
    draw.ellipse((x - 122, 240, x + 122, 560), skin)
    draw.chord((x - 134, 200, x + 134, 460), 175, 355, hair)
    for eye_x in (x - 46, x + 46):
        draw.ellipse((eye_x - 10, 385, eye_x + 10, 409), "#231A16")
    draw.arc((x - 46, 430, x + 46, 500), 25, 155, "#5A2E24", 8)
    if has_parcel:
        draw.rounded_rectangle((x - 210, 750, x + 210, 1000), 12, "#C69A62")
        draw.rectangle((x - 28, 750, x + 28, 1000), "#E5CDA1")
        draw.rectangle((x + 70, 800, x + 175, 865), "#F6F4EF")


def draw_snapshot(seed: int, has_parcel: bool) -> bytes:
    generator = random.Random(seed)
    image = draw_street(generator)
    draw_visitor(ImageDraw.Draw(image), generator, has_parcel)
    output = io.BytesIO()
    image.reduce(SCALE).save(output, "JPEG", quality=85)
    return output.getvalue()
