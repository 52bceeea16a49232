import pytest

from tests.community.support import create_post, send_report


@pytest.fixture
async def author(create_worker):
    return await create_worker(display_name="Avery")


@pytest.fixture
async def post_id(author):
    return await create_post(author)


@pytest.fixture
def report_content(create_worker):
    """Reports the content as `reporter_count` new workers, and returns them."""

    async def report(content_type, content_id, reporter_count):
        reporters = [await create_worker() for _ in range(reporter_count)]
        for reporter in reporters:
            (await send_report(reporter, content_type, content_id)).raise_for_status()
        return reporters

    return report
