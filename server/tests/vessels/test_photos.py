import io

import pytest
from PIL import ExifTags, Image

from tideflats.accounts.models import User
from tideflats.core.port_time import get_current_time

ROTATE_90_CLOCKWISE = 6


def encode_image(size=(60, 40), image_format="JPEG", mode="RGB", **options):
    buffer = io.BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()


@pytest.fixture
async def photos_path(create_call):
    return f"/vessels/{(await create_call())['vesselId']}/photos"


@pytest.fixture
async def photo(worker, photos_path):
    return (await worker.post(photos_path, content=encode_image())).json()


async def download_image(client, url):
    return Image.open(io.BytesIO((await client.get(url)).content))


def list_files(settings):
    return list(settings.media_directory.rglob("*.jpg"))


async def test_guest_sees_the_photo_but_not_who_added_it(client, worker, photos_path, photo):
    response = await client.get(photos_path)

    assert [row["id"] for row in response.json()] == [photo["id"]]
    assert str(worker.user.id) not in response.text


async def test_photo_is_turned_upright(worker, photos_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    photo = (await worker.post(photos_path, content=encode_image((60, 40), exif=exif))).json()

    assert (await download_image(worker, photo["url"])).size == (40, 60)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_metadata_is_removed(worker, photos_path, url_field):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (47, 16, 0)
    content = encode_image(exif=exif, comment="private") + b"private"

    photo = (await worker.post(photos_path, content=content)).json()

    data = (await worker.get(photo[url_field])).content
    assert b"private" not in data
    assert dict(Image.open(io.BytesIO(data)).getexif()) == {}


async def test_large_photo_is_scaled_down_with_a_thumbnail(worker, photos_path):
    photo = (await worker.post(photos_path, content=encode_image((4000, 3000)))).json()

    images = [await download_image(worker, photo[field]) for field in ("url", "thumbnailUrl")]
    assert [image.size for image in images] == [(2048, 1536), (480, 360)]


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB"), ("JPEG", "CMYK")]
)
async def test_other_encodings_become_jpeg(worker, photos_path, image_format, mode):
    content = encode_image(image_format=image_format, mode=mode)

    photo = (await worker.post(photos_path, content=content)).json()

    assert (await download_image(worker, photo["url"])).format == "JPEG"


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", encode_image((800, 600))[:1500], encode_image(image_format="TIFF")],
    ids=["markup", "truncated", "tiff"],
)
async def test_file_that_is_no_accepted_photo_is_refused(worker, photos_path, settings, content):
    response = await worker.post(photos_path, content=content)

    assert response.json()["message"] == "This file isn’t a photo. Use a JPEG, PNG or WebP."
    assert list_files(settings) == []


async def test_photo_over_50_megapixels_is_refused(worker, photos_path):
    response = await worker.post(photos_path, content=encode_image((8000, 6300), "PNG", "1"))

    assert response.json()["message"] == "Use a photo of at most 50 megapixels."


async def test_photo_over_5_megabytes_is_refused(worker, photos_path):
    response = await worker.post(photos_path, content=bytes(5 * 1024 * 1024 + 1))

    assert response.status_code == 413


async def test_retried_upload_is_one_photo(worker, photos_path, photo):
    await worker.post(photos_path, content=encode_image())

    assert [row["id"] for row in (await worker.get(photos_path)).json()] == [photo["id"]]


async def test_uploader_deletes_the_photo_and_its_files(worker, photos_path, photo, settings):
    await worker.delete(f"/ship-photos/{photo['id']}")

    assert (await worker.get(photos_path)).json() == []
    assert list_files(settings) == []


async def test_another_worker_cannot_delete_the_photo(create_worker, photo):
    other_worker = await create_worker()

    assert (await other_worker.delete(f"/ship-photos/{photo['id']}")).status_code == 403


async def test_hidden_photo_is_listed_only_for_its_uploader(
    client, worker, editor, photos_path, photo
):
    await editor.post(f"/ship-photos/{photo['id']}/hide")

    assert (await client.get(photos_path)).json() == []
    assert [row["isHidden"] for row in (await worker.get(photos_path)).json()] == [True]


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_hiding_a_photo_ends_its_earlier_url(client, editor, photo, url_field):
    await editor.post(f"/ship-photos/{photo['id']}/hide")

    assert (await client.get(photo[url_field])).status_code == 403


async def test_uploader_can_download_the_hidden_photo(worker, editor, photos_path, photo):
    await editor.post(f"/ship-photos/{photo['id']}/hide")

    [hidden_photo] = (await worker.get(photos_path)).json()

    assert (await download_image(worker, hidden_photo["url"])).size == (60, 40)


async def test_editor_can_download_the_hidden_photo(editor, photo):
    await editor.post(f"/ship-photos/{photo['id']}/hide")

    [item] = (await editor.get("/moderation/items")).json()["items"]

    assert (await download_image(editor, item["photoUrl"])).size == (60, 40)


async def test_deleting_a_photo_ends_its_url(client, worker, photo):
    await worker.delete(f"/ship-photos/{photo['id']}")

    assert (await client.get(photo["url"])).status_code == 404


async def test_photo_of_a_deleted_account_is_not_listed(client, worker, db, photos_path, photo):
    (await db.get(User, worker.user.id)).deleted_at = get_current_time()
    await db.commit()

    assert (await client.get(photos_path)).json() == []


async def test_ship_with_photos_cannot_be_deleted(editor, photo):
    assert (await editor.delete(f"/vessels/{photo['vesselId']}")).status_code == 409
