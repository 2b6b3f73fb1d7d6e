import pytest

ERROR_KEYS = {"code", "message", "fieldErrors", "retryAt"}


@pytest.mark.parametrize(
    ("request_options", "expected_code"),
    [
        ({"path": "/missing"}, "not_found"),
        ({"path": "/notes/%00aaaaaaaaaaaaaaaaaaaa"}, "not_found"),
        ({"path": "/fx", "method": "POST"}, "method_not_allowed"),
        ({"path": "/notes?pageSize=101"}, "validation_failed"),
        ({"path": "/notes?country=%00"}, "validation_failed"),
        ({"path": "/account", "method": "PATCH"}, "bad_request"),
        ({"path": "/account", "method": "PATCH", "json": []}, "bad_request"),
        ({"path": "/account", "method": "PATCH", "data": "displayCurrency=EUR"}, "bad_request"),
    ],
    ids=str,
)
def test_every_error_has_the_same_shape(user, request_options, expected_code):
    error = user.open(**request_options).json

    assert (error.keys(), error["code"]) == (ERROR_KEYS, expected_code)


def test_deeply_nested_json_is_refused(user):
    response = user.patch("/account", data="[" * 100_000, content_type="application/json")

    assert response.status_code == 400


def test_wrong_method_lists_the_allowed_ones(user):
    assert "GET" in user.post("/fx").allow


def test_unexpected_exception_reveals_nothing(user, monkeypatch):
    monkeypatch.setattr("rosette.market.routes.list_rates", lambda: {}["private"])

    response = user.get("/fx")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "private" not in response.text
