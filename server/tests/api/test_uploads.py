import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from rosette.analysis.findings import Box
from rosette.extensions import db
from tests.api.support import create_file_parts, create_jpeg, create_scan_id

STORED_AS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_jpeg_with_red_top_left(orientation):
    image = Image.new("RGB", (240, 120), "blue")
    image.paste("red", (0, 0, 40, 40))
    if orientation in STORED_AS:
        image = image.transpose(STORED_AS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    buffer = BytesIO()
    image.save(buffer, "JPEG", exif=exif)
    return buffer.getvalue()


def create_jpeg_claiming_size(edge_px):
    size_fields = struct.pack(">HH", 120, 240)
    return create_jpeg().replace(size_fields, struct.pack(">HH", edge_px, edge_px), 1)


def download_original(user, note):
    return user.get(f"/images/{note['sides'][0]['original']['key']}").data


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied(user, scan_note, orientation):
    note = scan_note(front=create_jpeg_with_red_top_left(orientation))

    image = Image.open(BytesIO(download_original(user, note)))

    assert image.size == (240, 120)
    assert image.getpixel((10, 10))[0] > 200


def test_metadata_is_stripped(user, scan_note):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    photo = create_jpeg(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in download_original(user, scan_note(front=photo))


@pytest.mark.parametrize(
    "options",
    [
        {"image_format": "MPO", "save_all": True, "append_images": [Image.new("RGB", (60, 30))]},
        {"progressive": True},
        {"mode": "L"},
        {"mode": "CMYK"},
        {"size": (2400, 1)},
    ],
    ids=["mpo", "progressive", "grayscale", "cmyk", "longest edge"],
)
def test_jpeg_variant_is_accepted(user, options):
    assert user.upload(front=create_jpeg(**options)).status_code == 202


@pytest.mark.parametrize(
    ("content", "expected_code", "expected_cause"),
    [
        (b"", "invalid_image", "empty"),
        (create_jpeg(image_format="PNG"), "invalid_image", "not JPEG"),
        (b"\0\0\0\x18ftypheic" + bytes(100), "invalid_image", "not JPEG"),
        (create_jpeg()[:-200], "invalid_image", "truncated"),
        (create_jpeg(size=(10, 2401)), "image_too_large", "2400 px"),
        (create_jpeg_claiming_size(65_000), "image_too_large", "2400 px"),
        (create_jpeg() + bytes(4 * 2**20), "image_too_large", "4 MB"),
    ],
    ids=["empty", "png", "heic", "truncated", "long edge", "huge dimensions", "file size"],
)
def test_bad_image_is_refused_with_its_cause(user, content, expected_code, expected_cause):
    response = user.upload(front=content)

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert expected_cause in response.json["fieldErrors"]["front"][0]


def test_bad_back_costs_no_scan_and_stores_nothing(user, list_image_files):
    user.upload(back=b"not an image")

    assert user.get_scans_used() == 0
    assert list_image_files() == set()


def test_oversized_body_is_refused(user):
    response = user.upload(front=bytes(10 * 2**20))

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")


@pytest.mark.parametrize(
    "create_parts",
    [
        lambda: create_file_parts(back=create_jpeg()),
        lambda: {"front": "text in place of a file"},
        lambda: {"front": [(BytesIO(create_jpeg()), "photo.jpg") for _ in range(2)]},
    ],
    ids=["missing", "text", "twice"],
)
def test_exactly_one_front_file_is_required(user, create_parts):
    response = user.post("/scans", data={"id": create_scan_id(), **create_parts()})

    assert list(response.json["fieldErrors"]) == ["front"]


@pytest.mark.parametrize("scan_id", ["short", "../../../../etc/passwd-file", "a" * 21 + "\n"])
def test_malformed_scan_id_is_refused(user, scan_id):
    assert list(user.upload(scan_id).json["fieldErrors"]) == ["id"]


def test_guide_frame_reaches_the_analysis_with_its_photo(scan_note, analyzer):
    scan_note(back=create_jpeg(), backGuideFrame="0.1,0.2,0.8,0.4")

    assert [photo.guide_frame for photo in analyzer.calls[0]] == [None, Box(0.1, 0.2, 0.8, 0.4)]


@pytest.mark.parametrize("guide_frame", ["0,0,1", "0,0,2,1", "0,0,0,1", "nan,0,1,1", "a,b,c,d"])
def test_malformed_guide_frame_is_refused(user, guide_frame):
    assert list(user.upload(frontGuideFrame=guide_frame).json["fieldErrors"]) == ["frontGuideFrame"]


def test_slow_upload_holds_no_database_connection(app, user):
    with app.app_context():
        pool = db.engine.pool
    connection_counts = set()

    class ObservedBody(BytesIO):
        def readinto(self, buffer):
            connection_counts.add(pool.checkedout())
            return super().readinto(buffer)

    content_type = "multipart/form-data; boundary=part"
    user.post("/scans", input_stream=ObservedBody(b"--part--"), content_type=content_type)

    assert connection_counts == {0}
