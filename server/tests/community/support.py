"""Requests that the discussion and moderation tests share."""

import io
import uuid

from PIL import Image

from tideflats.vessels.enums import VesselType
from tideflats.vessels.models import VesselRecord


def build_reply(**fields):
    return {"id": str(uuid.uuid4()), "body": "Gate 3 is open.", "displayName": "Wren"} | fields


def build_post(**fields):
    return build_reply(audience="All", title="Parking") | fields


async def create_post(client, **fields):
    response = await client.post("/posts", json=build_post(**fields))
    return response.raise_for_status().json()["post"]["id"]


async def create_reply(client, post_id, **fields):
    reply = build_reply(**fields)
    (await client.post(f"/posts/{post_id}/replies", json=reply)).raise_for_status()
    return reply["id"]


async def create_photo(client, db):
    """Return the JSON of a photo of a new ship."""
    vessel = VesselRecord(
        name="Sample Star", normalized_name=uuid.uuid4().hex, type=VesselType.CARGO
    )
    db.add(vessel)
    await db.commit()
    image = io.BytesIO()
    Image.new("RGB", (40, 30)).save(image, "JPEG")
    response = await client.post(f"/vessels/{vessel.id}/photos", content=image.getvalue())
    return response.raise_for_status().json()


async def send_report(client, content_type, content_id, reason="spam"):
    body = {"contentType": content_type, "contentId": content_id, "reason": reason}
    return await client.post("/reports", json=body)


async def block_author(client, content_type, content_id):
    return await client.post("/blocks", json={"contentType": content_type, "contentId": content_id})


async def list_titles(client, **params):
    response = await client.get("/posts", params=params)
    return [post["title"] for post in response.json()["items"]]


async def list_reply_bodies(client, post_id):
    response = await client.get(f"/posts/{post_id}")
    return [reply["body"] for reply in response.json()["replies"]]


async def list_photo_ids(client, photo):
    response = await client.get(f"/vessels/{photo['vesselId']}/photos")
    return [item["id"] for item in response.json()]
