from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from nods.clock import get_local_date
from nods.context import Context
from nods.exports.service import stream_feed_csv
from nods.groups.dependencies import CurrentMember
from nods.responses import describe_file_response

router = APIRouter(tags=["exports"])


@router.get(
    "/groups/{group_id}/export",
    response_class=StreamingResponse,
    responses=describe_file_response("text/csv"),
)
async def export_feed(member: CurrentMember, context: Context) -> StreamingResponse:
    """Streams every gift as UTF-8 CSV with a byte order mark, newest first."""
    today = get_local_date(context.clock.now(), member.time_zone)
    return StreamingResponse(
        stream_feed_csv(context.database, member=member),
        media_type="text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="nods-{today}.csv"',
            "Cache-Control": "no-store",
        },
    )
