"""Draws pictures of a container ship, in place of members' photos."""

import io
import random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1200, 800
HORIZON_Y = 560
DECK_Y = 500
# The sky's top, the sky at the horizon and the water, at dawn, noon and dusk.
PALETTES = (
    ("#355C8C", "#F6C89A", "#23415E"),
    ("#4E9BD8", "#DCEEF8", "#1F5F86"),
    ("#232650", "#E98A6B", "#1B2340"),
)
CONTAINER_COLORS = ("#B5432F", "#2F6DB5", "#2E8B62", "#D9A332", "#D8DBDF", "#7C3F78")


def draw_ship_picture(index: int) -> bytes:
    generator = random.Random(index)
    sky_top, sky_bottom, water = PALETTES[index % len(PALETTES)]
    image = Image.new("RGB", (WIDTH, HEIGHT), water)
    sky = Image.linear_gradient("L").resize((WIDTH, HORIZON_Y))
    image.paste(ImageOps.colorize(sky, sky_top, sky_bottom))
    draw = ImageDraw.Draw(image)
    draw.polygon([(620, HORIZON_Y), (900, 250), (960, 265), (1200, 500), (1200, 560)], "#C9D3E2")
    draw.polygon([(90, DECK_Y), (1130, DECK_Y - 14), (1060, 620), (130, 620)], "#17202B")
    draw.polygon([(124, 600), (1072, 600), (1060, 620), (130, 620)], "#8E2F27")
    draw.rectangle((250, 300, 330, DECK_Y), "#F1F2F4")
    draw.rectangle((236, 316, 344, 334), "#27313D")
    for left in (*range(110, 230, 64), *range(346, 1040, 64)):
        for tier in range(generator.randint(3, 6)):
            top = DECK_Y - 27 * (tier + 1) - 4
            draw.rectangle((left, top, left + 59, top + 24), generator.choice(CONTAINER_COLORS))
    for _ in range(40):
        x, y = generator.randrange(WIDTH), generator.randrange(630, HEIGHT)
        draw.line((x, y, x + generator.randint(30, 110), y), sky_top, 3)
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=88)
    return buffer.getvalue()
