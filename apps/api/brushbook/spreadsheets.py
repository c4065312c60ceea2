"""Keeps exported text from running as a formula when a CSV file is opened in a spreadsheet."""

import re

# Leading apostrophes are part of the match, so that text that already looks escaped survives a round trip.
FORMULA_START = re.compile(r"'*\s*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    """Reverse `escape_formula`."""
    return text.removeprefix("'") if FORMULA_START.match(text) else text
