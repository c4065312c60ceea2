from hypothesis import example, given
from hypothesis import strategies as st

from brushbook.businesses.branding import calculate_contrast
from brushbook.pages.palette import build_palette


@given(st.integers(0, 0xFFFFFF))
@example(0x000000)
@example(0xFFFFFF)
@example(0xFFFF00)
def test_text_is_readable_for_any_brand_color(color_value):
    palette = build_palette(f"#{color_value:06X}")

    color_pairs = [
        *((palette[name], palette["brand"]) for name in ("on-brand", "on-brand-muted", "on-brand-accent")),
        *((palette["brand-text"], surface) for surface in (palette["brand-soft"], "#FFFFFF", "#FAF7F2", "#F7EEDB")),
    ]
    assert min(calculate_contrast(*pair) for pair in color_pairs) >= 4.5
