async def test_guest_reads_the_configured_operator(client):
    response = await client.get("/operator")

    assert response.json() == {"name": "Example Operator LLC", "email": "privacy@example.com"}
