import base64
import uuid
from dataclasses import dataclass

from sqlalchemy import text

from tests.support import ApiClient

KEY_ID = "a" * 32
OTHER_KEY_ID = "b" * 32


def encode_base64(data):
    return base64.b64encode(data).decode()


def build_key(**overrides):
    return {
        "keyId": KEY_ID,
        "revision": 1,
        "salt": encode_base64(b"s" * 16),
        "memoryKib": 19456,
        "passCount": 2,
        "wrappedKey": encode_base64(b"k" * 72),
    } | overrides


def build_record(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "formatVersion": 1,
        "recordType": "shift",
        "updatedAt": 1000,
        "deleted": False,
        "ciphertext": encode_base64(b"\x00\xff" * 84),
    } | overrides


def post_key(client, key):
    return client.post("/timebook/backup", json={"userId": str(client.user.id), "key": key})


async def get_cloud_copy(client):
    return (await client.get("/timebook/backup")).json()["cloudCopy"]


@dataclass
class Phone:
    """A client, with the key id and the epoch that it last saw."""

    client: ApiClient
    reference: dict

    def push_records(self, *records):
        return self.client.post("/timebook/records", json=self.reference | {"records": records})

    def pull_page(self, cursor=0):
        return self.client.get("/timebook/records", params=self.reference | {"cursor": cursor})

    async def pull_records(self, cursor=0):
        return (await self.pull_page(cursor)).json()["records"]

    def replace_key(self, key):
        return self.client.put("/timebook/backup/key", json=self.reference | {"key": key})

    def reset_backup(self, key):
        return self.client.post("/timebook/backup/reset", json=self.reference | {"key": key})


async def turn_on_backup(client):
    await post_key(client, build_key())
    return Phone(client, {"keyId": KEY_ID, "epoch": (await get_cloud_copy(client))["epoch"]})


async def insert_live_records(db, user_id, record_count):
    """Fill an empty backup, faster than pushing would."""
    parameters = {"user_id": user_id, "record_count": record_count}
    for statement in (
        "INSERT INTO timebook_records "
        "(user_id, id, sequence, format_version, record_type, updated_at, deleted, ciphertext) "
        "SELECT :user_id, gen_random_uuid(), n, 1, 'shift', 1000, false, repeat('x', 296)::bytea "
        "FROM generate_series(1, CAST(:record_count AS integer)) AS n",
        "UPDATE timebook_backups SET sequence = :record_count WHERE user_id = :user_id",
    ):
        await db.execute(text(statement), parameters)
