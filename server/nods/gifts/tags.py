"""#tags in reasons. A tag has a letter, and is compared without case or accents."""

import re
import unicodedata
from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from nods.database import execute
from nods.gifts.models import GiftTag
from nods.gifts.schemas import TagCount
from nods.text import fold_text

# `re` has no class for combining marks, so they are replaced by NUL before matching.
TAG_PATTERN = re.compile(r"(?<![^\W_])#(\w[\w\0]*(?:-+[\w\0]+)*)")
NON_ASCII_CHARACTER = re.compile(r"[^\0-\x7f]")
MAX_TAG_LENGTH = 100
RECENT_TAG_USE_COUNT = 5000


def mask_combining_mark(match: re.Match[str]) -> str:
    return "\0" if unicodedata.category(match[0]).startswith("M") else match[0]


def extract_tags(text: str) -> dict[str, str]:
    """Map each folded tag in `text` to its first spelling, both without the "#"."""
    if "#" not in text:
        return {}
    masked_text = NON_ASCII_CHARACTER.sub(mask_combining_mark, text)
    tags: dict[str, str] = {}
    for match in TAG_PATTERN.finditer(masked_text):
        tag = text[match.start(1) : match.end(1)]
        folded_tag = fold_text(tag)
        if len(folded_tag) <= MAX_TAG_LENGTH and any(map(str.isalpha, tag)):
            tags.setdefault(folded_tag, tag)
    return tags


async def list_top_tags(
    session: AsyncSession, *, group_id: UUID, limit: int, since: datetime | None = None
) -> list[TagCount]:
    """Return the most used tags, each in its most common spelling.

    The uses counted are those from `since` on, or else the latest RECENT_TAG_USE_COUNT.
    """
    all_uses = select(col(GiftTag.folded_tag), col(GiftTag.tag)).where(
        col(GiftTag.group_id) == group_id
    )
    uses = (
        all_uses.order_by(col(GiftTag.created_at).desc()).limit(RECENT_TAG_USE_COUNT)
        if since is None
        else all_uses.where(col(GiftTag.created_at) >= since)
    ).subquery()
    rows = await execute(
        session,
        select(uses.c.folded_tag, uses.c.tag, func.count())
        .group_by(uses.c.folded_tag, uses.c.tag)
        .order_by(func.count().desc(), uses.c.folded_tag, uses.c.tag),
    )
    gift_counts: Counter[str] = Counter()
    spellings: dict[str, str] = {}
    for folded_tag, tag, gift_count in rows:
        gift_counts[folded_tag] += gift_count
        spellings.setdefault(folded_tag, tag)
    return [
        TagCount(tag=spellings[folded_tag], gift_count=gift_count)
        for folded_tag, gift_count in gift_counts.most_common(limit)
    ]
