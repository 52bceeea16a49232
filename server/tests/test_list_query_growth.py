"""Every list route runs as many queries for three rows as for one."""

import datetime as dt
import io

from PIL import Image

from tests.boards.builders import build_board_input, build_job
from tests.community.support import block_author, create_post, create_reply, send_report
from tests.passkeys.support import Authenticator, register_passkey
from tests.read_routes import list_read_paths
from tests.support import record_queries
from tests.tapes.recordings import upload_tape
from tests.timebook.support import build_record, turn_on_backup
from tideflats.auth.sessions import create_session
from tideflats.core.port_time import get_current_time, get_port_date, get_week_start
from tideflats.vessels.models import TrackPointRecord

MMSI = "999000001"
SHIP_NAME = "Pacific Heron"
# Their lists have a fixed length, or are stored in one row.
FIXED_SIZE_ROUTES = {"get_editor_overview", "get_my_spins", "get_tape"}


def list_operations_with_rows(openapi):
    """Return the ids of the reads and searches whose response holds an array of objects."""

    def has_rows(schema):
        if "$ref" in schema:
            return has_rows(openapi["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
        if "$ref" in schema.get("items", {}):
            name = schema["items"]["$ref"].rpartition("/")[2]
            return "properties" in openapi["components"]["schemas"][name]
        return any(
            map(has_rows, [*schema.get("properties", {}).values(), *schema.get("anyOf", [])])
        )

    return {
        operation["operationId"]
        for path, path_item in openapi["paths"].items()
        for method, operation in path_item.items()
        if (method == "get" or path.endswith("/search"))
        and any(
            has_rows(body["schema"])
            for body in operation["responses"]["200"].get("content", {}).values()
        )
    }


class ListFiller:
    """Adds a row to every list that `editor` can read."""

    def __init__(self, app, editor, create_worker):
        self.app, self.editor, self.create_worker = app, editor, create_worker
        self.context = app.state.context
        # Within the dates that list_read_paths asks for.
        self.date = get_port_date() + dt.timedelta(days=3)
        self.row_count = 0

    async def create_parents(self):
        self.post_id = await create_post(self.editor)
        self.phone = await turn_on_backup(self.editor)
        vessel = {"name": SHIP_NAME, "type": "cargo", "mmsi": MMSI}
        self.vessel_id = (await self.send("/vessels", json=vessel))["id"]

    async def send(self, path, method="POST", **options):
        response = await self.editor.request(method, path, **options)
        assert response.is_success, response.text
        return response.json() if response.content else None

    async def add_rows(self):
        self.row_count += 1
        await self.add_account_rows()
        await self.add_dispatch_rows()
        await self.add_ship_rows()
        await self.add_notice_rows()

    async def add_account_rows(self):
        author = await self.create_worker(is_editor=True)
        await create_reply(author, self.post_id)
        await create_post(author)
        blocked_post_id = await create_post(await self.create_worker())
        await send_report(self.editor, "post", blocked_post_id)
        await block_author(self.editor, "post", blocked_post_id)
        await register_passkey(self.editor, Authenticator())
        await self.phone.push_records(build_record())
        await self.send("/watch-list", json={"workNumber": f"10{self.row_count}", "label": "Pal"})
        async with self.context.database.begin() as db:
            await create_session(db, self.context.settings, self.editor.user, "Tablet")

    async def add_dispatch_rows(self):
        indexes = range(self.row_count)
        date = self.date + dt.timedelta(days=-self.row_count)
        jobs = [build_job(vesselName=f"Ship {index}") for index in indexes]
        board = await self.send("/boards", json=build_board_input(*jobs, date=str(self.date)))
        self.board_id = board["board"]["id"]
        await upload_tape(self.editor, "Good morning.", date=str(date))
        await self.send("/pick-times", "PUT", json={"date": str(date), "session": "Day"})
        await self.send(
            "/spin-sheets",
            params={"weekStart": str(get_week_start(self.date))},
            content=f"Reg,Class,Sat,Sun,Mon,Tue,Wed,Thu,Fri\n101,{'ABC'[indexes[-1]]},1,2,3,4,5,6,7",
        )
        lift_lines = [f"10{index},Heron,B,Active" for index in indexes]
        await self.send("/lift-list", content="\n".join(["Reg,Last,Class,Status", *lift_lines]))
        await self.send("/clerk-earnings", content=f"Reg,Period,Hours,Earnings\n101,{date},8,400")

    async def add_ship_rows(self):
        index = self.row_count
        now = get_current_time()
        for name in (SHIP_NAME, f"Ship {index}"):
            arrive = now + dt.timedelta(days=2 * index)
            await self.send(
                "/vessel-calls", json={"vesselName": name, "arrive": arrive.isoformat()}
            )
        image = io.BytesIO()
        Image.new("RGB", (40 + index, 30)).save(image, "JPEG")
        await self.send(f"/vessels/{self.vessel_id}/photos", content=image.getvalue())
        place = {"name": f"Dock {index}", "lat": 47.3, "lon": -122.4}
        await self.send("/map-features", json=place | {"kind": "berth"})
        await self.send(
            "/terminals", json=place | {"shortName": f"D{index}", "aliases": [], "color": "#000000"}
        )
        async with self.context.database.begin() as db:
            db.add(TrackPointRecord(mmsi=MMSI, position_at=now, lat=47, lon=-122, is_stopped=False))

    async def add_notice_rows(self):
        title = f"Title {self.row_count}"
        for kind in ("gate", "announcement"):
            await self.send("/notices", json={"kind": kind, "title": title})
        await self.send("/documents", json={"kind": "rule", "title": title, "body": "Text"})
        await self.send(
            "/contacts", json={"committee": title, "role": "Chair", "phone": "2535550100"}
        )
        low_date = self.date + dt.timedelta(days=self.row_count)
        await self.send("/tides", content=f"Date Time,Prediction,Type\n{low_date} 03:00,-3,L")

    def build_requests(self):
        """Return (path, search body) by operation id."""
        dispatch = f"session=Day&date={self.date}"
        paths = list_read_paths(self.app.openapi()) | {
            "get_board": f"/boards/{self.board_id}",
            "get_board_by_date": f"/boards/by-date?{dispatch}",
            "get_dispatch_summary": f"/dispatch-summary?{dispatch}",
            "get_thread": f"/posts/{self.post_id}",
            "pull_records": "/timebook/records?cursor=0&keyId={keyId}&epoch={epoch}".format(
                **self.phone.reference
            ),
            "get_vessel_profile": f"/vessels/{self.vessel_id}",
            "get_vessel_track": f"/vessels/{MMSI}/track",
            "list_ship_photos": f"/vessels/{self.vessel_id}/photos",
        }
        return {name: (path, None) for name, path in paths.items()} | {
            "search_lift_list": ("/lift-list/search", {"query": "Heron"}),
            "search_clerk_earnings": ("/clerk-earnings/search", {"workNumber": "101"}),
        }

    async def measure_routes(self):
        """Return the query counts and the counts of JSON objects, each by operation id."""
        requests = self.build_requests()
        query_counts, object_counts = {}, {}
        for name in sorted(list_operations_with_rows(self.app.openapi()) - FIXED_SIZE_ROUTES):
            path, body = requests[name]
            with record_queries(self.context) as statements:
                response = await self.editor.request("POST" if body else "GET", path, json=body)
            query_counts[name] = len(statements)
            object_counts[name] = response.raise_for_status().text.count("{")
        return query_counts, object_counts


async def test_query_count_of_no_list_route_grows_with_its_rows(
    app, editor, create_worker, monkeypatch
):
    monkeypatch.setattr("tideflats.vessels.radar.CACHE_TTL_SECONDS", 0)
    filler = ListFiller(app, editor, create_worker)
    await filler.create_parents()
    await filler.add_rows()
    expected_query_counts, initial_object_counts = await filler.measure_routes()
    await filler.add_rows()
    await filler.add_rows()

    query_counts, object_counts = await filler.measure_routes()

    # If a new route is listed here, add a row to its list in ListFiller.
    assert [
        name for name, count in object_counts.items() if count <= initial_object_counts[name]
    ] == []
    assert query_counts == expected_query_counts
