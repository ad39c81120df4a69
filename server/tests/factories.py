"""Creates records through the API."""

from io import BytesIO

from fastapi.testclient import TestClient
from PIL import Image

from dev.request_bodies import build_attendee, build_entry, build_event, build_item, generate_id

EMAIL = "alex@example.com"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


def sign_up(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def request_reset(client, email=EMAIL):
    return client.post("/auth/reset", json={"email": email})


def confirm_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset/confirm", json=body)


def get_auth_headers(auth_response):
    return {"Authorization": f"Bearer {auth_response.raise_for_status().json()['token']}"}


def create_client(app, auth_response):
    return TestClient(app, headers=get_auth_headers(auth_response))


def post_items(client, event, *items):
    return client.post(f"/events/{event['id']}/items", json=items)


def post_attendees(client, event, *attendees):
    return client.post(f"/events/{event['id']}/attendees", json=attendees)


def post_entries(client, event, *entries):
    return client.post(f"/events/{event['id']}/loans", json=entries)


def create_event(client, **fields):
    return client.post("/events", json=build_event(**fields)).raise_for_status().json()["event"]


def create_item(client, event, **fields):
    return post_items(client, event, build_item(**fields)).raise_for_status().json()["items"][0]


def create_attendee(client, event, **fields):
    response = post_attendees(client, event, build_attendee(**fields))
    return response.raise_for_status().json()["attendees"][0]


def check_out(client, event, item, attendee):
    response = post_entries(client, event, build_entry(item, None, attendee))
    return response.raise_for_status().json()["loans"][0]


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def put_photo(client, photo_id, content):
    return client.put(f"/photos/{photo_id}", files={"file": content})


def create_photo(client, content=None):
    photo_id = generate_id()
    put_photo(client, photo_id, content or encode_image()).raise_for_status()
    return photo_id


def close_event(client, event):
    client.patch(get_event_path(event), json={"status": "closed"}).raise_for_status()


def get_changes(client, event, since=0):
    response = client.get(f"/events/{event['id']}/changes", params={"since": since})
    return response.raise_for_status().json()


def get_event_path(event):
    return f"/events/{event['id']}"


def get_item_path(item):
    return f"/events/{item['eventId']}/items/{item['id']}"


def get_attendee_path(attendee):
    return f"/events/{attendee['eventId']}/attendees/{attendee['id']}"
