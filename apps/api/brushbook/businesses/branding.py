"""Colours derived from a business's brand colour, by the WCAG 2 contrast formula."""

DEFAULT_BRAND_COLOR = "#6B2737"
WHITE = "#FFFFFF"
BLACK = "#000000"


def calculate_contrast(first_color: str, second_color: str) -> float:
    darker, lighter = sorted((_calculate_luminance(first_color), _calculate_luminance(second_color)))
    return (lighter + 0.05) / (darker + 0.05)


def choose_text_color(background_color: str) -> str:
    return max(WHITE, BLACK, key=lambda color: calculate_contrast(color, background_color))


def _calculate_luminance(color: str) -> float:
    channels = [value / 255 for value in bytes.fromhex(color[1:])]
    red, green, blue = (value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4 for value in channels)
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)
