async def test_profile_change_reaches_the_users_socket(worker, connect_socket):
    socket = await connect_socket(worker)

    await worker.patch("/profile", json={"defaultShift": "Hoot"})

    assert await socket.receive_event() == ("resource:changed", {"tag": "Profile"})
