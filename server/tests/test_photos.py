from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from kitroll import limits
from kitroll.services import photos
from tests.factories import (
    create_event,
    create_item,
    create_photo,
    encode_image,
    get_item_path,
    put_photo,
)
from tests.support.helpers import advance_clock


def download_image(client, photo_id):
    return Image.open(BytesIO(client.get(f"/photos/{photo_id}").content))


def has_file(settings, photo_id):
    return any(settings.photo_directory.glob(f"*/{photo_id}.jpg"))


def run_cleanup(database, settings, elapsed_days):
    with advance_clock(days=elapsed_days):
        photos.delete_unreferenced_photos(database, settings.photo_directory)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_serves_an_upload_as_jpeg(client, image_format):
    photo_id = create_photo(client, encode_image(image_format=image_format))

    assert download_image(client, photo_id).format == "JPEG"


def test_allows_only_private_caching(client):
    response = client.get(f"/photos/{create_photo(client)}")

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_removes_location_and_other_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (57.0, 24.0, 0.0)}
    photo_id = create_photo(client, encode_image(exif=exif, xmp=b"<home/>", comment="home"))

    image = download_image(client, photo_id)

    assert not {"exif", "xmp", "comment"} & set(image.info)


def test_applies_the_orientation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo_id = create_photo(client, encode_image((40, 20), exif=exif))

    assert download_image(client, photo_id).size == (20, 40)


def test_scales_down_a_large_image(client):
    photo_id = create_photo(client, encode_image((2560, 1280)))

    assert download_image(client, photo_id).size == (1280, 640)


def test_keeps_the_brightness_of_16_bit_grayscale(client):
    png = BytesIO()
    Image.new("I;16", (8, 8), 128 * 257).save(png, "PNG")

    photo_id = create_photo(client, png.getvalue())

    assert download_image(client, photo_id).getpixel((0, 0)) == (128, 128, 128)


def test_fills_transparency_with_white(client):
    photo_id = create_photo(client, encode_image(image_format="PNG", mode="RGBA"))

    assert download_image(client, photo_id).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(image_format="TIFF"), encode_image((800, 800))[:2000]],
    ids=["empty", "svg", "tiff", "truncated"],
)
def test_refuses_an_invalid_image(client, content):
    assert put_photo(client, uuid4(), content).json()["code"] == "invalid_image"


def test_refuses_an_image_over_the_pixel_limit(client):
    response = put_photo(client, uuid4(), encode_image((6000, 6000), "PNG", mode="1"))

    assert "25000000 pixels" in response.json()["message"]


def test_refuses_an_upload_over_the_account_limit(client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_PHOTOS_PER_OWNER", 1)
    create_photo(client)

    assert put_photo(client, uuid4(), encode_image()).json()["code"] == "limit_exceeded"


def test_accepts_a_resend_without_changing_the_photo(client):
    photo_id = create_photo(client, encode_image((40, 20)))

    response = put_photo(client, photo_id, encode_image((10, 10)))

    assert response.status_code == 204
    assert download_image(client, photo_id).size == (40, 20)


@pytest.mark.parametrize(("elapsed_days", "is_kept"), [(29, True), (31, False)])
def test_keeps_an_unreferenced_photo_for_the_grace_period(
    client, database, settings, elapsed_days, is_kept
):
    photo_id = create_photo(client)

    run_cleanup(database, settings, elapsed_days)

    assert has_file(settings, photo_id) is is_kept


def test_keeps_a_photo_that_an_item_refers_to(client, database, settings):
    photo_id = create_photo(client)
    create_item(client, create_event(client), photoId=photo_id)

    run_cleanup(database, settings, elapsed_days=31)

    assert has_file(settings, photo_id)


def test_deletes_the_photo_of_a_deleted_item(client, database, settings):
    photo_id = create_photo(client)
    item = create_item(client, create_event(client), photoId=photo_id)
    client.delete(get_item_path(item))

    run_cleanup(database, settings, elapsed_days=31)

    assert not has_file(settings, photo_id)
