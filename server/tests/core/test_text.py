import pytest

from nods.errors import InvalidInputError
from nods.text import normalize_text


def normalize_name(text):
    return normalize_text(text, label="The name", min_length=2, max_length=8)


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("\ufeff Ann\u00a0\n", "Ann"),
        ("e\u0301" * 8, "é" * 8),
        ("👩‍👩‍👧", "👩‍👩‍👧"),
        ("\u200fשלום", "\u200fשלום"),
        ("🩷🩷", "🩷🩷"),
    ],
)
def test_valid_text_is_trimmed_and_composed(text, expected_text):
    assert normalize_name(text) == expected_text


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("   ", "text_blank"),
        ("\u200b\u200d\u200f", "text_blank"),
        ("\u3164\u2800", "text_blank"),
        ("\u0301\u0301", "text_blank"),
        (" A ", "text_too_short"),
        ("A" * 9, "text_too_long"),
        ("A\x00B", "text_invalid_character"),
        ("A\tB", "text_invalid_character"),
        ("A\nB", "text_invalid_character"),
        ("A\x85B", "text_invalid_character"),
        ("A\ud800B", "text_invalid_character"),
    ],
    ids=ascii,
)
def test_invalid_text_is_rejected(text, expected_code):
    with pytest.raises(InvalidInputError) as error:
        normalize_name(text)

    assert error.value.code == expected_code


def test_single_line_text_has_no_run_of_spaces():
    assert normalize_name("Zoë \u00a0 M") == "Zoë M"


def test_multiline_text_has_at_most_one_blank_line_in_a_row():
    text = normalize_text(
        "A\n\n \n\n  B\n\nC\nD", label="Text", min_length=1, max_length=20, allow_line_breaks=True
    )

    assert text == "A\n\n  B\n\nC\nD"
