import pytest
from pydantic import ValidationError

from tideflats.app import create_app

PAGE_REQUEST_HEADERS = {"Accept": "text/html"}
INDEX_HTML = "<!doctype html><title>Tideflats</title>"
# The first path segments of web/src/routes.tsx, and the build's asset directory.
WEBSITE_SEGMENTS = {"account-deleted", "assets", "desk", "my", "privacy", "ships"}


@pytest.fixture
async def app(settings, services, tmp_path, monkeypatch):
    build_directory = tmp_path / "dist"
    (build_directory / "assets").mkdir(parents=True)
    (build_directory / "index.html").write_text(INDEX_HTML)
    (build_directory / "assets" / "index-abc123.js").write_text("export {};")
    (tmp_path / "outside.txt").write_text("private")
    monkeypatch.setenv("WEBSITE_DIRECTORY", str(build_directory))
    app = create_app(settings, services)
    yield app
    await app.state.context.database.close_connections()


async def test_page_path_gets_the_index(client):
    response = await client.get("/desk/boards/new", headers=PAGE_REQUEST_HEADERS)

    assert response.text == INDEX_HTML


@pytest.mark.parametrize("path", ["/", "/index.html", "/my/timebook"])
async def test_page_may_use_only_its_own_origin(client, path):
    response = await client.get(path, headers=PAGE_REQUEST_HEADERS)

    directives = [part.split() for part in response.headers["Content-Security-Policy"].split(";")]
    assert ["default-src", "'none'"] in directives
    assert {source for _, *sources in directives for source in sources} == {
        "'none'",
        "'self'",
        "'script'",
    }


async def test_page_is_revalidated(client):
    response = await client.get("/ships", headers=PAGE_REQUEST_HEADERS)

    assert response.headers["Cache-Control"] == "no-cache"


async def test_asset_is_cached_for_a_year(client):
    response = await client.get("/assets/index-abc123.js")

    assert response.headers["Cache-Control"] == "max-age=31536000, immutable"


async def test_asset_of_an_earlier_release_is_not_found(client):
    response = await client.get("/assets/index-old.js")

    assert response.status_code == 404


async def test_api_route_takes_precedence(client):
    response = await client.get("/health", headers=PAGE_REQUEST_HEADERS)

    assert response.json() == {"status": "ok"}


async def test_file_outside_the_build_is_not_served(client):
    response = await client.get("/%2e%2e/outside.txt")

    assert response.status_code == 404


def test_no_api_path_hides_a_page(app):
    api_segments = {path.split("/")[1] for path in app.openapi()["paths"]}

    assert api_segments & WEBSITE_SEGMENTS == set()


def test_missing_build_directory_stops_the_start(settings, services, tmp_path, monkeypatch):
    monkeypatch.setenv("WEBSITE_DIRECTORY", str(tmp_path / "missing"))

    with pytest.raises(ValidationError, match="website_directory"):
        create_app(settings, services)
