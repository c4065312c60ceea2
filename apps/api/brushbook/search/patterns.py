"""Turns a query into LIKE patterns for the `search_text` columns."""

import re

MAX_TERM_COUNT = 6
TRIGRAM_LENGTH = 3
MIN_NATIONAL_DIGIT_COUNT = 4
PHONE_QUERY = re.compile(r"[\d\s()+./-]+")
EDGE_PUNCTUATION = re.compile(r"^[\W_]+|[\W_]+$")


def split_terms(folded_query: str) -> list[str]:
    terms = (EDGE_PUNCTUATION.sub("", word) for word in folded_query.split())
    return list(dict.fromkeys(term for term in terms if term))[:MAX_TERM_COUNT]


def build_substring_pattern(term: str) -> str:
    return f"%{_escape_wildcards(term)}%"


def build_word_start_pattern(term: str) -> str:
    return f"% {_escape_wildcards(term)}%"


def build_indexed_pattern(term: str) -> str:
    """A trigram index finds a term of fewer than three characters only at the start of a word."""
    return build_substring_pattern(term) if len(term) >= TRIGRAM_LENGTH else build_word_start_pattern(term)


def build_phone_pattern(folded_query: str) -> str | None:
    """Return a pattern for the digits of a query that could be part of a phone number."""
    if not PHONE_QUERY.fullmatch(folded_query):
        return None
    digits = re.sub(r"\(0\)|\D", "", folded_query)
    # Numbers are stored in E.164 form, which has no trunk prefix (0) and no international prefix (00).
    national_digits = digits.lstrip("0")
    if len(national_digits) >= MIN_NATIONAL_DIGIT_COUNT:
        return build_substring_pattern(national_digits)
    return build_substring_pattern(digits) if len(digits) >= TRIGRAM_LENGTH else None


def _escape_wildcards(term: str) -> str:
    return re.sub(r"([\\%_])", r"\\\1", term)
