import datetime as dt

import pytest
import time_machine

from dev.vessels import seed_sample_data


@pytest.mark.parametrize("hour", [2, 10, 18])
async def test_sample_port_has_ships_of_every_status(context, client, hour):
    with time_machine.travel(dt.datetime(2027, 1, 12, hour, tzinfo=dt.UTC)):
        await seed_sample_data(context)

        vessels = (await client.get("/vessels")).json()["vessels"]

    statuses = {vessel["status"] for vessel in vessels}
    assert statuses == {"inbound", "at_berth", "outbound", "scheduled"}
