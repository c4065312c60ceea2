"""The CSS colour variables of a brand colour. Every text colour has a contrast of 4.5 on its background."""

import colorsys
from collections.abc import Iterable

from brushbook.businesses.branding import BLACK, WHITE, calculate_contrast, choose_text_color

MIN_TEXT_CONTRAST = 4.5
MIN_BOUNDARY_CONTRAST = 3
GOLD = "#D4AF6A"
# The darkest neutral surface on which brand-coloured text appears.
MUTED_SURFACE = "#F2EDE5"
MIX_STEP_COUNT = 20
TINT_LIGHTNESS = 0.93
MAX_TINT_SATURATION = 0.45


def build_palette(brand_color: str) -> dict[str, str]:
    on_brand = choose_text_color(brand_color)
    soft = _build_tint(brand_color)
    text = _mix_until_readable(_mix_until_readable(brand_color, BLACK, MUTED_SURFACE), BLACK, soft)
    is_gold_readable = calculate_contrast(GOLD, brand_color) >= MIN_TEXT_CONTRAST
    has_boundary = calculate_contrast(brand_color, WHITE) >= MIN_BOUNDARY_CONTRAST
    return {
        "brand": brand_color,
        "brand-border": brand_color if has_boundary else _mix_colors(brand_color, BLACK, 0.2),
        "brand-soft": soft,
        "brand-text": text,
        "on-brand": on_brand,
        "on-brand-muted": _mix_until_readable(_mix_colors(on_brand, brand_color, 0.2), on_brand, brand_color),
        "on-brand-accent": GOLD if is_gold_readable else on_brand,
    }


def _build_tint(color: str) -> str:
    hue, _lightness, saturation = colorsys.rgb_to_hls(*(value / 255 for value in bytes.fromhex(color[1:])))
    return _format_color(
        value * 255 for value in colorsys.hls_to_rgb(hue, TINT_LIGHTNESS, min(saturation, MAX_TINT_SATURATION))
    )


def _mix_until_readable(color: str, target_color: str, background_color: str) -> str:
    """Return the first mix of `color` towards `target_color` that is readable on `background_color`."""
    mixes = (_mix_colors(color, target_color, step / MIX_STEP_COUNT) for step in range(MIX_STEP_COUNT))
    return next((mix for mix in mixes if calculate_contrast(mix, background_color) >= MIN_TEXT_CONTRAST), target_color)


def _mix_colors(first_color: str, second_color: str, second_weight: float) -> str:
    channel_pairs = zip(bytes.fromhex(first_color[1:]), bytes.fromhex(second_color[1:]), strict=True)
    return _format_color(first + (second - first) * second_weight for first, second in channel_pairs)


def _format_color(channels: Iterable[float]) -> str:
    return "#" + bytes(round(value) for value in channels).hex().upper()
