async def test_private_response_is_kept_out_of_http_caches(worker):
    assert (await worker.get("/profile")).headers["Cache-Control"] == "no-store"


async def test_route_keeps_its_own_cache_policy(worker):
    response = await worker.get("/boards/latest?session=Day")

    assert response.headers["Cache-Control"] == "private, no-cache"
