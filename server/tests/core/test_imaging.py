from threading import Event

from nods import imaging
from tests.helpers import assert_error
from tests.wallet.helpers import create_links


def test_task_that_cannot_start_in_time_answers_503(api, ann, group_id, monkeypatch):
    monkeypatch.setattr(imaging, "QUEUE_TIMEOUT_SECONDS", 0)
    image_url = create_links(ann, group_id)["imageUrl"]
    is_released = Event()
    imaging.IMAGE_EXECUTOR.submit(is_released.wait, 10)

    response = api.client.get(image_url)
    is_released.set()

    assert_error(response, 503, "service_unavailable")
