from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from nods.clock import get_local_date
from nods.context import Context, Now
from nods.exports.service import stream_feed_csv
from nods.groups.dependencies import CurrentMember
from nods.responses import build_file_responses

router = APIRouter(tags=["exports"])


@router.get(
    "/groups/{group_id}/export",
    response_class=StreamingResponse,
    responses=build_file_responses("text/csv"),
)
async def export_feed(member: CurrentMember, context: Context, now: Now) -> StreamingResponse:
    """Stream every gift as UTF-8 CSV with a byte order mark, newest first."""
    today = get_local_date(now, member.time_zone)
    return StreamingResponse(
        stream_feed_csv(context.database, member=member),
        media_type="text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="nods-{today}.csv"',
            "Cache-Control": "no-store",
        },
    )
