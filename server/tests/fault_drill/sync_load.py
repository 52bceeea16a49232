"""A phone that backs up new records without pause, and retries as the app does."""

import asyncio
import base64
import secrets
import uuid
from dataclasses import dataclass, field

import httpx2

BATCH_SIZE = 20
RETRY_DELAY_SECONDS = 0.2


def _generate_base64(byte_count: int) -> str:
    return base64.b64encode(secrets.token_bytes(byte_count)).decode()


@dataclass
class SyncingPhone:
    client: httpx2.AsyncClient
    # Where a load balancer sends the retry after a broken connection.
    fallback_url: str
    cloud_copy: dict[str, str] = field(default_factory=dict)
    acknowledged_ids: set[str] = field(default_factory=set)
    # The `code` of each error body, or "connection_error".
    error_codes: list[str] = field(default_factory=list)
    should_stop: bool = False

    async def turn_on_backup(self) -> None:
        user_id = (await self.client.get("/profile")).json()["id"]
        key_id = secrets.token_hex(16)
        key = {
            "keyId": key_id,
            "revision": 1,
            "salt": _generate_base64(16),
            "memoryKib": 19 * 1024,
            "passCount": 2,
            "wrappedKey": _generate_base64(72),
        }
        await self.client.post("/timebook/backup", json={"userId": user_id, "key": key})
        epoch = (await self.client.get("/timebook/backup")).json()["cloudCopy"]["epoch"]
        self.cloud_copy = {"keyId": key_id, "epoch": epoch}

    async def push_until_stopped(self) -> None:
        while not self.should_stop:
            record_ids = [str(uuid.uuid4()) for _ in range(BATCH_SIZE)]
            while not await self._push_batch(record_ids):  # noqa: ASYNC110
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            self.acknowledged_ids.update(record_ids)

    async def pull_record_ids(self) -> list[str]:
        record_ids: list[str] = []
        page = {"cursor": 0, "hasMore": True}
        while page["hasMore"]:
            parameters = {**self.cloud_copy, "cursor": str(page["cursor"])}
            body = (await self.client.get("/timebook/records", params=parameters)).json()
            record_ids += [record["id"] for record in body["records"]]
            page = body
        return record_ids

    async def _push_batch(self, record_ids: list[str]) -> bool:
        fields = {"formatVersion": 1, "recordType": "shift", "updatedAt": 1, "deleted": False}
        records = [
            {**fields, "id": record_id, "ciphertext": _generate_base64(168)}
            for record_id in record_ids
        ]
        try:
            response = await self.client.post(
                "/timebook/records", json={**self.cloud_copy, "records": records}
            )
        except httpx2.TransportError:
            self.error_codes.append("connection_error")
            self.client.base_url = httpx2.URL(self.fallback_url)
            return False
        if not response.is_success:
            self.error_codes.append(response.json()["code"])
        return response.is_success
