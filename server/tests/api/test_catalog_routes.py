def search(user, query, **paging):
    return user.get("/catalog/types", query_string={"query": query, **paging}).json


def test_search_finds_what_people_type(user):
    best_match = search(user, "20 pesos méxico")["items"][0]

    assert (best_match["countryCode"], best_match["denomination"]) == ("MX", "20 Pesos")


def test_pages_continue_the_ranking(user):
    first_four = search(user, "dollars", pageSize=4)["items"]

    assert search(user, "dollars", page=2, pageSize=2)["items"] == first_four[2:]


def test_search_without_a_match_is_empty(user):
    assert search(user, "qqqqzzzz") == {"items": [], "page": 1, "nextPage": None, "totalCount": 0}


def test_each_country_is_listed_once_with_its_currencies(user):
    countries = user.get("/catalog/countries").json

    (japan,) = (country for country in countries if country["country"] == "Japan")

    assert "JPY" in [currency["code"] for currency in japan["currencies"]]
