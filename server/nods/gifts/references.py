"""Gift references: "G-" and eight characters of Crockford's base32."""

import re
import secrets

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
REFERENCE_LENGTH = 8
TYPED_REFERENCE = re.compile(rf"(?:G-?)?([0-9A-Z]{{{REFERENCE_LENGTH}}})")
# The alphabet omits the letters that look like digits, and decoding accepts them as those digits.
LOOKALIKE_DIGITS = str.maketrans("OIL", "011")


def generate_reference() -> str:
    random_bytes = secrets.token_bytes(REFERENCE_LENGTH)
    return "G-" + "".join(ALPHABET[byte % len(ALPHABET)] for byte in random_bytes)


def parse_reference(text: str) -> str | None:
    """Return the reference that `text` spells, in any case and with or without its prefix."""
    match = TYPED_REFERENCE.fullmatch(text.upper())
    return f"G-{match[1].translate(LOOKALIKE_DIGITS)}" if match else None
