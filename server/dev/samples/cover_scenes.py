"""Night scenes for the sample covers. Coordinates are percentages of the cover's side."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from random import Random

from PIL.ImageDraw import ImageDraw

PIXELS_PER_PERCENT = 12
MOON_COLOR = "#DDBB82"

Point = tuple[float, float]


@dataclass(frozen=True)
class Palette:
    sky: str
    horizon: str
    background: str
    midground: str
    foreground: str


@dataclass(frozen=True)
class Canvas:
    drawing: ImageDraw
    random: Random

    def draw_circle(self, x: float, y: float, radius: float, color: str = MOON_COLOR) -> None:
        self.drawing.circle(convert_to_pixels((x, y)), radius * PIXELS_PER_PERCENT, color)

    def draw_polygon(self, points: list[Point], color: str) -> None:
        self.drawing.polygon([convert_to_pixels(point) for point in points], color)

    def draw_box(self, x: float, top: float, width: float, height: float, color: str) -> None:
        """Draw a rectangle centered on `x`."""
        left, right, bottom = x - width / 2, x + width / 2, top + height
        self.draw_polygon([(left, top), (right, top), (right, bottom), (left, bottom)], color)

    def draw_peak(self, x: float, top: float, width: float, height: float, color: str) -> None:
        """Draw a triangle with its apex at `x` and `top`."""
        bottom = top + height
        self.draw_polygon([(x, top), (x + width / 2, bottom), (x - width / 2, bottom)], color)

    def draw_wave(self, y: float, amplitude: float, wavelength: float, color: str) -> None:
        """Fill the area below a sine wave of random phase."""
        phase = self.random.uniform(0, math.tau)
        outline: list[Point] = [
            (x, y + amplitude * math.sin(phase + math.tau * x / wavelength)) for x in range(101)
        ]
        self.fill_area_below(outline, color)

    def fill_area_below(self, outline: list[Point], color: str) -> None:
        self.draw_polygon([*outline, (100, 100), (0, 100)], color)


def convert_to_pixels(point: Point) -> Point:
    x, y = point
    return x * PIXELS_PER_PERCENT, y * PIXELS_PER_PERCENT


def _draw_hills(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_circle(canvas.random.uniform(25, 75), 63, radius=13)
    canvas.draw_wave(70, amplitude=4, wavelength=90, color=palette.background)
    canvas.draw_wave(77, amplitude=3, wavelength=110, color=palette.midground)


def _draw_garden(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_circle(canvas.random.uniform(30, 72), 63, radius=17)
    canvas.draw_wave(76, amplitude=2, wavelength=100, color=palette.background)
    for x in range(6, 100, 11):
        top = canvas.random.uniform(57, 73)
        canvas.draw_box(x, top, width=0.6, height=30, color=palette.foreground)
        for side, y in ((-1, top + 11), (1, top + 14)):
            leaf = [(x, y), (x + side, y - 3), (x + 4.5 * side, y - 4.5), (x + 3 * side, y - 1)]
            canvas.draw_polygon(leaf, palette.foreground)
        for angle in map(math.radians, range(x, x + 360, 72)):
            petal_x, petal_y = x + 2 * math.cos(angle), top + 2 * math.sin(angle)
            canvas.draw_circle(petal_x, petal_y, radius=1.4, color=palette.foreground)
        canvas.draw_circle(x, top, radius=1)


def _draw_sea(canvas: Canvas, palette: Palette) -> None:
    x = canvas.random.uniform(32, 70)
    canvas.draw_circle(x + 3, 62, radius=16)
    canvas.draw_wave(71, amplitude=0.7, wavelength=17, color=palette.background)
    sails: list[Point] = [(x - 8, 69), (x - 1, 56), (x - 1, 69), (x, 69), (x, 52), (x + 10, 69)]
    canvas.draw_polygon(sails, palette.foreground)
    canvas.draw_polygon([(x - 11, 70), (x + 11, 70), (x + 7, 76), (x - 7, 76)], palette.foreground)
    canvas.draw_wave(75, amplitude=1, wavelength=25, color=palette.midground)


def _draw_mountains(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_circle(canvas.random.choice((30, 66)), 58, radius=10)
    for spacing, ridge_y, color in ((16, 65, palette.background), (11, 77, palette.midground)):
        ridge: list[Point] = [
            (x, ridge_y + (-1) ** index * canvas.random.uniform(0.5, spacing - 7))
            for index, x in enumerate(range(0, 100 + spacing, spacing))
        ]
        canvas.fill_area_below(ridge, color)


def _draw_forest(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_circle(canvas.random.uniform(28, 72), 60, radius=13)
    for spacing, min_top, color in ((11, 56, palette.background), (16, 61, palette.midground)):
        for x in range(2, 105, spacing):
            top = min_top + canvas.random.uniform(0, 10)
            for tier in range(6):
                canvas.draw_peak(x, top + 4 * tier, 6 + 3 * tier, 7 + tier, color)


def _draw_town(canvas: Canvas, palette: Palette) -> None:
    canvas.draw_circle(canvas.random.uniform(25, 75), 58, radius=12)
    canvas.draw_wave(70, amplitude=2, wavelength=80, color=palette.background)
    for x in range(5, 105, 13):
        top = canvas.random.uniform(62, 75)
        canvas.draw_peak(x, top - 6, width=14, height=6, color=palette.foreground)
        canvas.draw_box(x + 3.5, top - 6, width=1.6, height=6, color=palette.foreground)
        canvas.draw_box(x, top, width=11.5, height=30, color=palette.foreground)
        for window_x in (x - 2.4, x + 2.4):
            color = canvas.random.choice((MOON_COLOR, palette.midground))
            canvas.draw_box(window_x, top + 3, width=2, height=3.2, color=color)


SCENES: dict[str, Callable[[Canvas, Palette], None]] = {
    "hills": _draw_hills,
    "garden": _draw_garden,
    "sea": _draw_sea,
    "mountains": _draw_mountains,
    "forest": _draw_forest,
    "town": _draw_town,
}
