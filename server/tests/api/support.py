"""A signed-in API client and a stand-in for the analysis."""

import secrets
from io import BytesIO

import numpy as np
from msgspec.structs import replace
from PIL import Image

from dev.sample_findings import create_findings
from rosette.analysis.findings import AnalysisFailedError, Box, FailureCode, MatchLevel, TextLine
from rosette.analysis.images import Analysis, RectifiedSide
from rosette.catalog import get_catalog

DOLLAR_TYPE_ID = "us-frn-2004-20"
OLD_DOLLAR_TYPE_ID = "us-frn-1934-20"
EURO_TYPE_ID = "eu-europa-50"
SERIAL = "QG60487647L"
MANUAL_ENTRY = {
    "country": "Côte d'Ivoire",
    "countryCode": "CI",
    "denomination": "500 Francs",
    "pickNumber": "110A",
}
SALE = {
    "title": "Coin fair table",
    "price": {"amount": 60, "currency": "USD"},
    "soldDate": "2020-01-01",
    "sourceName": "Coin fair",
}


def create_jpeg(size=(240, 120), mode="RGB", image_format="JPEG", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, "green").save(buffer, image_format, **save_options)
    return buffer.getvalue()


def create_scan_id():
    return secrets.token_urlsafe(16)[:21]


def create_file_parts(**contents):
    return {name: (BytesIO(content), f"{name}.jpg") for name, content in contents.items()}


class StubAnalyzer:
    """Identifies any photo as `type_id`, after calling `on_analyze`."""

    def __init__(self):
        self.type_id = DOLLAR_TYPE_ID
        self.serial = SERIAL
        self.match_level = MatchLevel.STRONG
        self.sides = ("front", "back")
        self.printed_text = ()
        self.failure_code = None
        self.on_analyze = lambda: None
        self.calls = []

    def fail_with(self, code):
        self.failure_code = FailureCode(code)

    def analyze(self, photos):
        self.calls.append(photos)
        self.on_analyze()
        if self.failure_code:
            raise AnalysisFailedError(self.failure_code)
        findings = create_findings(
            get_catalog().types[self.type_id],
            serial=self.serial,
            match_level=self.match_level,
            sides=self.sides[: len(photos)],
        )
        lines = tuple(TextLine(text, 0.99, Box(0.2, 0.4, 0.6, 0.2)) for text in self.printed_text)
        findings = replace(
            findings, sides=tuple(replace(side, lines=lines) for side in findings.sides)
        )
        corners = np.zeros((4, 2), np.float32)
        sides = (RectifiedSide(photo.pixels[:100, :200], photo, corners, True) for photo in photos)
        return Analysis(findings, tuple(sides))


class ApiUser:
    """One device's session. The other attributes, such as `get`, are those of its test client."""

    def __init__(self, app, device_secret=None):
        self.device_secret = device_secret or secrets.token_hex(32)
        self.client = app.test_client()
        session = self.client.post("/auth/session", json={"deviceSecret": self.device_secret}).json
        self.id = session["account"]["id"]
        self.token = session["token"]
        self.headers = {"Authorization": f"Bearer {self.token}"}
        self.client.environ_base["HTTP_AUTHORIZATION"] = self.headers["Authorization"]

    def __getattr__(self, name):
        return getattr(self.client, name)

    def upload(self, scan_id=None, front=None, back=None, **text_parts):
        photos = {"front": create_jpeg() if front is None else front}
        if back is not None:
            photos["back"] = back
        parts = {"id": scan_id or create_scan_id(), **create_file_parts(**photos), **text_parts}
        return self.post("/scans", data=parts)

    def add_back(self, note):
        return self.post(f"/notes/{note['id']}/back", data=create_file_parts(back=create_jpeg()))

    def reanalyze_note(self, note):
        return self.post(f"/notes/{note['id']}/analysis")

    def get_scan(self, scan):
        return self.get(f"/scans/{scan['id']}").json

    def get_note(self, note):
        return self.get(f"/notes/{note['id']}").json

    def update_note(self, note, **changes):
        return self.patch(f"/notes/{note['id']}", json=changes)

    def seed_note(self, type_id=DOLLAR_TYPE_ID, **seed):
        notes = [{"catalogTypeId": type_id, "hasBack": False, **seed}]
        (note_id,) = self.post("/dev/notes", json={"notes": notes}).json["noteIds"]
        return self.get_note({"id": note_id})

    def set_plan(self, tier, status="active"):
        self.put("/dev/plan", json={"tier": tier, "status": status})

    def set_usage(self, scans_used):
        self.put("/dev/usage", json={"scansUsed": scans_used})

    def get_scans_used(self):
        return self.get("/account").json["usage"]["scansUsed"]

    def get_entitlement(self):
        return self.get("/billing/entitlement").json

    def request_code(self, email):
        self.post("/account/recovery-code", json={"email": email})
        return self.get("/dev/recovery-code").json["code"]

    def verify_email(self, email, code=None):
        body = {"email": email, "code": code or self.request_code(email)}
        return self.put("/account/recovery-email", json=body)
