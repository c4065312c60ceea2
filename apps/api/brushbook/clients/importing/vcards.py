"""Reads vCards 2.1 to 4.0 as rows, one per card.

vobject's line parser is used without its component layer, which cuts a note at the first unescaped comma.
"""

import io
import re
from collections import defaultdict
from collections.abc import Iterator

from vobject.base import ContentLine, ParseError, getLogicalLines, textLineToContentLine

from brushbook.clients.importing.table import Row, collect_rows
from brushbook.errors import UnprocessableError

HEADERS = ("Name", "Email", "Phone", "Address", "Company", "Notes")
READ_PROPERTY = re.compile(r"([\w-]+\.)?(BEGIN|FN|N|EMAIL|TEL|ADR|ORG|NOTE)[;:]", re.IGNORECASE)

Card = defaultdict[str, list[ContentLine]]


def read_vcard_rows(text: str) -> list[Row]:
    return [Row(0, HEADERS), *collect_rows(map(_build_cells, _parse_cards(text)))]


def _parse_cards(text: str) -> Iterator[Card]:
    card: Card | None = None
    for line_text, line_number in getLogicalLines(io.StringIO(text.strip(), newline=None), allowQP=True):
        if not READ_PROPERTY.match(line_text):
            continue
        try:
            line = textLineToContentLine(line_text, line_number)
        except (ParseError, ValueError, LookupError) as error:
            message = f"Line {line_number} is not a valid vCard property"
            raise UnprocessableError("import_malformed_row", message, {"row_number": line_number}) from error
        if line.name == "BEGIN":
            if card is not None:
                yield card
            card = defaultdict(list)
        elif card is not None:
            card[line.name].append(line)
    if card is not None:
        yield card


def _build_cells(card: Card) -> list[str]:
    family_name, given_name, middle_name, *_ = [*_split_components(_get_preferred(card["N"])), "", ""]
    personal_name = " ".join((given_name, middle_name, family_name)).strip()
    formatted_name = _unescape(_get_preferred(card["FN"])).strip()
    company = _split_components(_get_preferred(card["ORG"]))[0]
    is_company = not personal_name and formatted_name == company
    return [
        "" if is_company else formatted_name or personal_name,
        _get_preferred(card["EMAIL"]),
        _get_preferred(card["TEL"]).removeprefix("tel:"),
        ", ".join(filter(None, _split_components(_get_preferred(card["ADR"])))),
        company,
        "\n".join(_unescape(line.value) for line in card["NOTE"]),
    ]


def _get_preferred(lines: list[ContentLine]) -> str:
    """Return the value that is marked as preferred, else the mobile one, else the first."""

    def rank_line(line: ContentLine) -> tuple[bool, bool]:
        types = ",".join([*line.params, *line.params.get("TYPE", []), *line.singletonparams]).upper()
        return "PREF" in types, "CELL" in types

    return str(max(lines, key=rank_line).value) if lines else ""


def _split_components(value: str) -> list[str]:
    return [_unescape(component).strip() for component in re.split(r"(?<!\\);", value)]


def _unescape(value: str) -> str:
    return re.sub(r"\\([nN,;:\\])", lambda match: "\n" if match[1] in "nN" else match[1], value.replace("\r\n", "\n"))
