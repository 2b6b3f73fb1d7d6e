import logging


def test_request_is_logged_without_the_search_text(user, caplog):
    with caplog.at_level(logging.INFO):
        user.get("/notes?search=private")

    (record,) = caplog.records
    assert (record.route, record.status) == ("/notes", 200)
    assert "private" not in str(vars(record))
