import pytest
from fastapi.testclient import TestClient

from dev.request_bodies import build_item
from kitroll.services import events
from tests.factories import post_items
from tests.support.helpers import get_error


def send_preflight(client, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PATCH",
        "Access-Control-Request-Headers": "authorization",
    }
    return client.options("/events", headers=headers)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_token(anonymous_client, method):
    assert anonymous_client.request(method, "/health").status_code == 200


def test_cors_allows_the_web_origin(anonymous_client, settings):
    response = send_preflight(anonymous_client, settings.web_origin)

    assert response.headers["Access-Control-Allow-Origin"] == settings.web_origin


def test_cors_refuses_any_other_origin(anonymous_client):
    response = send_preflight(anonymous_client, "https://other.example")

    assert "Access-Control-Allow-Origin" not in response.headers


def test_forbids_caching_of_records(client):
    assert client.get("/events").headers["Cache-Control"] == "no-store"


def test_compresses_a_large_response(client, event):
    response = post_items(client, event, *(build_item() for _ in range(20)))

    assert response.headers["Content-Encoding"] == "gzip"


def test_an_unknown_path_gives_an_api_error(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_an_unknown_method_gives_an_api_error(client):
    assert get_error(client.put("/events")) == (405, "method_not_allowed")


def test_an_unexpected_exception_gives_an_api_error_without_details(app, client, monkeypatch):
    monkeypatch.delattr(events, "list_events")

    response = TestClient(app, raise_server_exceptions=False).get("/events", headers=client.headers)

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Unexpected server error"}


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/account")])
def test_ending_a_session_clears_the_browser_cache(client, method, path):
    assert client.request(method, path).headers["Clear-Site-Data"] == '"cache"'
