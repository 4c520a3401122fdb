from nods.schemas import Schema


class PhotoResponse(Schema):
    photo_url: str | None
