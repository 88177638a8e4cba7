"""Flat product illustrations, drawn on a 1000 by 1000 canvas and scaled down to smooth them."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import lru_cache
from io import BytesIO

from PIL import Image
from PIL.ImageDraw import ImageDraw

from dev.server.samples.product import ImageShape

CANVAS_SIZE_PX = 1000
IMAGE_SIZE_PX = 320
WHITE = "#FFFFFF"
CREAM = "#FEF3C7"
YELLOW = "#FDE047"
SILVER = "#CBD5E1"
SLATE = "#334155"


@dataclass(frozen=True)
class Palette:
    base: str
    dark: str
    light: str
    pale: str


def blend_color(color: str, gray_level: int, ratio: float) -> str:
    channels = (round(value + (gray_level - value) * ratio) for value in bytes.fromhex(color))
    return f"#{bytes(channels).hex()}"


def draw_bag(draw: ImageDraw, palette: Palette) -> None:
    draw.polygon([(310, 190), (690, 190), (760, 830), (240, 830)], palette.base)
    draw.rounded_rectangle((238, 800, 762, 870), 32, palette.dark)
    draw.rounded_rectangle((295, 130, 705, 225), 18, palette.dark)
    draw.circle((500, 490), 145, CREAM)
    draw.ellipse((445, 405, 555, 575), palette.base)
    draw.arc((470, 390, 560, 590), 110, 250, CREAM, 12)
    draw.rounded_rectangle((385, 685, 615, 720), 18, palette.pale)


def draw_bin(draw: ImageDraw, palette: Palette) -> None:
    draw.polygon([(160, 340), (840, 340), (780, 780), (220, 780)], palette.base)
    draw.rounded_rectangle((218, 745, 782, 800), 26, palette.dark)
    draw.rounded_rectangle((190, 220, 810, 300), 30, palette.light)
    draw.rounded_rectangle((120, 270, 880, 360), 30, YELLOW)
    draw.rounded_rectangle((400, 410, 600, 465), 28, palette.dark)
    draw.rounded_rectangle((360, 530, 640, 680), 20, palette.pale)
    draw.rounded_rectangle((410, 590, 590, 620), 15, palette.base)


def draw_book(draw: ImageDraw, palette: Palette) -> None:
    draw.rounded_rectangle((270, 150, 770, 880), 28, palette.dark)
    draw.rectangle((290, 170, 752, 858), CREAM)
    draw.rounded_rectangle((230, 120, 725, 835), 28, palette.base)
    draw.rounded_rectangle((230, 120, 300, 880), 28, palette.dark)
    draw.rounded_rectangle((370, 250, 655, 300), 25, WHITE)
    draw.rounded_rectangle((370, 340, 570, 385), 22, palette.pale)
    draw.circle((512, 610), 115, palette.light)


def draw_bottle(draw: ImageDraw, palette: Palette) -> None:
    draw.rectangle((440, 200, 560, 290), palette.dark)
    draw.rounded_rectangle((405, 110, 595, 230), 28, SLATE)
    draw.rounded_rectangle((315, 265, 685, 890), 100, palette.base)
    draw.rectangle((315, 450, 685, 730), palette.pale)
    draw.circle((500, 560), 68, palette.base)
    draw.rounded_rectangle((410, 660, 590, 688), 14, palette.dark)
    draw.rounded_rectangle((365, 325, 400, 415), 18, palette.light)


def draw_box(draw: ImageDraw, palette: Palette) -> None:
    draw.polygon([(140, 320), (260, 210), (860, 210), (740, 320)], palette.light)
    draw.polygon([(740, 320), (860, 210), (860, 690), (740, 800)], palette.dark)
    draw.rectangle((140, 320, 740, 800), palette.base)
    draw.rounded_rectangle((215, 390, 545, 445), 28, WHITE)
    draw.rectangle((480, 540, 665, 725), palette.pale)
    draw.polygon([(215, 725), (350, 505), (485, 725)], YELLOW)


def draw_jar(draw: ImageDraw, palette: Palette) -> None:
    draw.rectangle((320, 260, 680, 340), palette.dark)
    draw.rounded_rectangle((280, 160, 720, 280), 30, SLATE)
    draw.rounded_rectangle((235, 310, 765, 850), 105, palette.base)
    draw.rounded_rectangle((315, 450, 685, 730), 36, CREAM)
    draw.regular_polygon((500, 555, 68), 6, fill=palette.base)
    draw.rounded_rectangle((395, 650, 605, 682), 16, palette.dark)


def draw_mixer(draw: ImageDraw, palette: Palette) -> None:
    draw.rounded_rectangle((640, 280, 800, 820), 50, palette.dark)
    draw.rectangle((385, 380, 425, 540), SLATE)
    draw.rounded_rectangle((150, 240, 230, 330), 20, SILVER)
    draw.rounded_rectangle((190, 170, 830, 400), 115, palette.base)
    draw.rounded_rectangle((290, 225, 560, 258), 16, palette.light)
    draw.circle((715, 290), 36, SILVER)
    draw.pieslice((210, 300, 600, 790), 0, 180, SILVER)
    draw.rounded_rectangle((190, 515, 620, 555), 20, SLATE)
    draw.rounded_rectangle((200, 770, 830, 850), 40, palette.base)


def draw_mug(draw: ImageDraw, palette: Palette) -> None:
    draw.rounded_rectangle((560, 340, 850, 680), 130, outline=palette.dark, width=62)
    draw.rounded_rectangle(
        (180, 240, 680, 800), 110, palette.base, corners=(False, False, True, True)
    )
    draw.ellipse((180, 185, 680, 295), palette.dark, palette.light, 18)
    draw.polygon([(270, 660), (390, 460), (460, 570), (505, 520), (590, 660)], palette.pale)
    draw.circle((540, 430), 38, YELLOW)


def draw_shirt(draw: ImageDraw, palette: Palette) -> None:
    draw.polygon([(300, 220), (110, 390), (220, 510), (310, 440)], palette.dark)
    draw.polygon([(700, 220), (890, 390), (780, 510), (690, 440)], palette.dark)
    draw.polygon(
        [(300, 220), (400, 180), (600, 180), (700, 220), (715, 830), (285, 830)], palette.base
    )
    draw.pieslice((380, 60, 620, 300), 0, 180, palette.light)
    draw.circle((500, 172), 92, WHITE)
    draw.rounded_rectangle((550, 380, 650, 485), 16, palette.light)


def draw_speaker(draw: ImageDraw, palette: Palette) -> None:
    draw.rounded_rectangle((300, 210, 700, 450), 90, outline=SLATE, width=40)
    draw.rounded_rectangle((220, 720, 780, 780), 24, SLATE)
    draw.rounded_rectangle((110, 330, 890, 750), 120, palette.base)
    for center_x in (310, 690):
        draw.circle((center_x, 550), 135, palette.dark, palette.pale, 20)
        draw.circle((center_x, 550), 48, palette.light)
    draw.circle((500, 410), 20, YELLOW)


DRAW_FUNCTIONS: dict[ImageShape, Callable[[ImageDraw, Palette], None]] = {
    "bag": draw_bag,
    "bin": draw_bin,
    "book": draw_book,
    "bottle": draw_bottle,
    "box": draw_box,
    "jar": draw_jar,
    "mixer": draw_mixer,
    "mug": draw_mug,
    "shirt": draw_shirt,
    "speaker": draw_speaker,
}


@lru_cache
def render_product_png(shape: ImageShape, color: str) -> bytes:
    """Draw `shape` in `color`, given as six hexadecimal digits, and return the PNG."""
    palette = Palette(
        base=f"#{color}",
        dark=blend_color(color, gray_level=0, ratio=0.25),
        light=blend_color(color, gray_level=255, ratio=0.4),
        pale=blend_color(color, gray_level=255, ratio=0.85),
    )
    image = Image.new("RGB", (CANVAS_SIZE_PX, CANVAS_SIZE_PX), WHITE)
    DRAW_FUNCTIONS[shape](ImageDraw(image), palette)
    output = BytesIO()
    image.resize((IMAGE_SIZE_PX, IMAGE_SIZE_PX), Image.Resampling.LANCZOS).save(output, "PNG")
    return output.getvalue()
