"""Rules for text that users type. Lengths are counted in Unicode code points."""

import re
import unicodedata

from nods.errors import InvalidInputError

# The characters that JavaScript's String.prototype.trim removes, so app and server agree.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
# Control characters other than the line feed, and unpaired surrogates.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f\ud800-\udfff]")
SPACE_RUNS = re.compile(r"\s{2,}")
BLANK_LINE_RUNS = re.compile(r"\n\s*\n")
INVISIBLE_CATEGORIES = {"Zs", "Zl", "Zp", "Cc", "Cf", "Mn", "Me"}
# Hangul fillers and the empty Braille pattern are letters or symbols that draw nothing.
BLANK_CHARACTERS = "\u115f\u1160\u3164\uffa0\u2800"
# NFC composes at most this many code points into one.
MAX_COMPOSITION_LENGTH = 4

# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors.
ACCENTS = re.compile(r"[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652\ufe0e\ufe0f]")
UNDECOMPOSED_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe", "’": "'"}
)


def is_visible(character: str) -> bool:
    return (
        unicodedata.category(character) not in INVISIBLE_CATEGORIES
        and character not in BLANK_CHARACTERS
    )


def normalize_text(
    text: str, *, label: str, min_length: int, max_length: int, allow_line_breaks: bool = False
) -> str:
    """Return `text` trimmed and in NFC, or raise InvalidInputError with `label` as its subject.

    A run of blank lines becomes one. In single-line text, so does a run of spaces.
    """
    text = text.strip(WHITESPACE).replace("\r\n", "\n").replace("\r", "\n")
    if len(text) <= max_length * MAX_COMPOSITION_LENGTH:
        text = unicodedata.normalize("NFC", text)
    if len(text) > max_length:
        raise InvalidInputError(
            f"{label} can be at most {max_length} characters.", code="text_too_long"
        )
    if FORBIDDEN_CHARACTERS.search(text) or ("\n" in text and not allow_line_breaks):
        raise InvalidInputError(
            f"{label} has a character that can’t be used.", code="text_invalid_character"
        )
    if (text or min_length) and not any(map(is_visible, text)):
        raise InvalidInputError(f"{label} can’t be blank.", code="text_blank")
    if len(text) < min_length:
        raise InvalidInputError(
            f"{label} needs at least {min_length} characters.", code="text_too_short"
        )
    # After the length checks, so that the app and the server count the same characters.
    return BLANK_LINE_RUNS.sub("\n\n", text) if allow_line_breaks else SPACE_RUNS.sub(" ", text)


def fold_text(text: str) -> str:
    """Return `text` without case or accents, for comparison and search."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return unicodedata.normalize("NFC", ACCENTS.sub("", decomposed).translate(UNDECOMPOSED_LETTERS))
