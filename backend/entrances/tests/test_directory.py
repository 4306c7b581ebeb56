from testing.factories import create_membership, create_unit, create_user


def search_names(panel, search=""):
    return [unit["name"] for unit in panel.get("/panel/directory", {"search": search}).json()]


def test_units_are_in_natural_order(building, panel):
    for name in ("10A", "2B", "2A"):
        create_unit(building, name)

    assert search_names(panel) == ["2A", "2B", "10A"]


def test_exact_unit_match_is_first(building, panel):
    for name in ("1-4B", "4B"):
        create_unit(building, name)

    assert search_names(panel, "4b") == ["4B", "1-4B"]


def test_name_is_hidden_and_unsearchable_by_default(panel, holder):
    assert panel.get("/panel/directory").json()[0]["residentNames"] == []
    assert search_names(panel, "Sam") == []


def test_listed_name_matches_without_accents(unit, panel):
    create_membership(unit, create_user(display_name="Zoë Peña"), show_name_on_panel=True)

    units = panel.get("/panel/directory", {"search": "pena"}).json()

    assert [unit["residentNames"] for unit in units] == [["Zoë Peña"]]


def test_search_treats_wildcards_as_text(unit, panel):
    assert search_names(panel, "%") == []


def test_directory_has_only_own_property(unit, panel, outsider):
    assert [item["id"] for item in panel.get("/panel/directory").json()] == [str(unit.id)]


def test_panel_info_names_front_desk(building, panel):
    create_unit(building, "Reception", is_front_desk=True)

    assert panel.get("/panel").json()["frontDesk"]["name"] == "Reception"
