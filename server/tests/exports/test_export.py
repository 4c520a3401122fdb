import csv
from codecs import BOM_UTF8
from io import StringIO

import pytest

from nods.exports.service import BATCH_ROW_COUNT
from tests.helpers import get_json


def export_rows(user, group_id):
    response = user.get(f"/groups/{group_id}/export")
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


def test_empty_feed_exports_a_byte_order_mark_and_the_header(bo, group_id):
    response = bo.get(f"/groups/{group_id}/export")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.headers["Content-Disposition"] == 'attachment; filename="nods-2027-01-13.csv"'
    assert response.content == BOM_UTF8 + (
        b'"Reference","Date (UTC)","From","To","Amount","Reason","Hidden by an admin"\r\n'
    )


def test_row_has_the_gift_in_the_group_time_zone(api, ann, bo):
    group_id = api.create_group(ann, bo, time_zone="Pacific/Auckland")
    gift = get_json(ann.give(group_id, bo, 15))["gift"]

    assert export_rows(bo, group_id) == [
        {
            "Reference": gift["ref"],
            "Date (Pacific/Auckland)": "2027-01-14 01:00:00",
            "From": "Ann Lee",
            "To": "Bo Chen",
            "Amount": "15",
            "Reason": "Covered my shift",
            "Hidden by an admin": "No",
        }
    ]


@pytest.mark.parametrize("reason", ["Café 🎉 שלום", 'Said "hi", then; left', "Line one\nLine two"])
def test_reason_round_trips(ann, bo, group_id, reason):
    ann.give(group_id, bo, reason=reason)

    assert export_rows(bo, group_id)[0]["Reason"] == reason


@pytest.mark.parametrize("reason", ["=1+1", "+1 from me", "-2+3", "@SUM(A1)", "＝1+1", " \n=1+1"])
def test_reason_that_looks_like_a_formula_stays_text(ann, bo, group_id, reason):
    ann.give(group_id, bo, reason=reason)

    assert export_rows(bo, group_id)[0]["Reason"] == f"'{reason.strip()}"


def test_names_that_look_like_formulas_stay_text(api):
    giver, recipient = api.create_user("=A1"), api.create_user("@B2")
    group_id = api.create_group(giver, recipient)
    giver.give(group_id, recipient)

    [row] = export_rows(giver, group_id)

    assert (row["From"], row["To"]) == ("'=A1", "'@B2")


def test_hidden_gift_is_marked(api, ann, bo, group_id):
    gift_id = get_json(bo.give(group_id, ann))["gift"]["id"]
    api.run_sql("INSERT INTO hidden_gifts VALUES (%s, %s, now())", gift_id, ann.id)

    assert export_rows(bo, group_id)[0]["Hidden by an admin"] == "Yes"


def test_other_groups_are_not_exported(api, ann, bo, group_id):
    ann.give(api.create_group(ann, bo), bo)

    assert export_rows(bo, group_id) == []


def test_batches_with_equal_timestamps_have_no_gap_or_repeat(api, ann, bo, group_id):
    gift_count = 2 * BATCH_ROW_COUNT + 1
    api.run_sql(
        """
        INSERT INTO gifts (
            id, ref, group_id, from_user_id, to_user_id, amount, reason, search_text, created_at
        )
        SELECT gen_random_uuid(), 'G-' || number, %s, %s, %s, 1, 'Thanks', 'thanks', now()
        FROM generate_series(1, %s) AS number
        """,
        group_id,
        ann.id,
        bo.id,
        gift_count,
    )

    references = [row["Reference"] for row in export_rows(bo, group_id)]

    assert references == [f"G-{number}" for number in range(gift_count, 0, -1)]
