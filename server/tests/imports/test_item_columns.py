import pytest

from tests.imports.support import get_names, get_skip_reasons, get_values, import_items

EXPORTS = {
    "snipe_it": (
        "Company,Asset Name,Asset Tag,Model,Model No.,Category,Manufacturer,Serial,Status\n"
        "North,Wide,N-7,Z 20mm,JMA104DA,Camera Lenses,Nikon,0020417,Ready to Deploy"
    ),
    "shelf": (
        "title,description,kit,type,category,tags,custodian,assetModel,cf:Serial number\n"
        "Wide,,Night kit,INDIVIDUAL,Lenses,astro,Bo,Nikon Z 20mm,0020417"
    ),
    "shelf_typed_custom_fields": (
        'title,category,"cf:Brand,type:text",assetModel,"cf:Serial,type:text"\n'
        "Wide,Lenses,Nikon,Z 20mm,0020417"
    ),
    "homebox": (
        "HB.import_ref,HB.location,HB.labels,HB.asset_id,HB.name,HB.quantity,"
        "HB.manufacturer,HB.model_number,HB.serial_number\n"
        ",Studio,Photo; Lens,000-007,Wide,1,Nikon,Z 20mm,0020417"
    ),
    "brand_in_model": "S/N;Make;Model;Gear;Kind\n0020417;Nikon;Nikon Z 20mm;Wide;lens",
    "formula_serial": 'Item,Type,Make / Model,Serial #\nWide,Lens,Nikon Z 20mm,"=""0020417"""',
    "numbered_lines": "Item,Description,Type,Model,Serial\n1,Wide,Lens,Nikon Z 20mm,0020417",
    "no_header": "Wide, Lens, Nikon Z 20mm, 0020417",
}


@pytest.mark.parametrize("source", EXPORTS)
def test_detects_the_column_mapping_of_an_export(source):
    assert get_values(import_items(EXPORTS[source])) == [
        ("Wide", "lens", "Nikon Z 20mm", "0020417")
    ]


def test_reads_kitrolls_own_gear_export():
    preview = import_items(
        "\ufeffName,Category,Brand and model,Serial number,Label code,Status,Holder,Notes\r\n"
        '"\'+2 close-up",Other,Hoya,00981\t,23456E78\t,Retired,,"\'- Scratched\nNo case"\r\n'
    )

    assert get_values(preview) == [("+2 close-up", "other", "Hoya", "00981")]
    assert preview.details[0].model_dump() == {
        "notes": "- Scratched\nNo case",
        "quantity": 1,
        "label_code": "23456E78",
        "is_retired": True,
    }


@pytest.mark.parametrize(
    ("name", "category", "expected_category"),
    [
        ("Spare", "Camera bodies", "body"),
        ("Spare", "SPEEDLITES", "flash"),
        ("Travel tripod", "Support", "tripod"),
        ("24-70mm f/2.8L", "", "lens"),
        ("Sigma 35mm 1.4 Art", "", "lens"),
        ("Z 14-24mm f/2.8 with hood", "", "lens"),
        ("Gitzo tripod + case", "", "tripod"),
        ("Lens cap", "", "other"),
        ("Camera rain sleeve", "Other", "other"),
    ],
)
def test_derives_the_category_from_its_column_or_the_name(name, category, expected_category):
    assert import_items(f"Name,Category\n{name},{category}").rows[0].category == expected_category


def test_names_an_unnamed_asset_after_its_model():
    assert get_names(import_items("Asset Name,Manufacturer,Model\n,Nikon,Z8")) == ["Nikon Z8"]


def test_reads_a_plain_list_of_names():
    names = ["Tripod", "Flash", "Reflector, silver"]

    assert get_names(import_items("\n".join(names))) == names


@pytest.mark.parametrize(("cell", "expected_quantity"), [("3", 3), ("2.0", 2), ("", 1), ("0", 1)])
def test_reads_the_quantity(cell, expected_quantity):
    assert import_items(f"Item,Qty\nTorch,{cell}").details[0].quantity == expected_quantity


@pytest.mark.parametrize(("field", "cell"), [("quantity", "a few"), ("labelCode", "OOOO1111")])
def test_reports_an_invalid_value(field, cell):
    preview = import_items(f"Item,Extra\nTorch,{cell}", mapping={field: [1]})

    assert get_skip_reasons(preview) == {2: "invalid_value"}


def test_ignores_the_label_codes_of_another_tool():
    assert import_items("Item,Label code\nTorch,A-1").details[0].label_code is None


def test_keeps_identical_items_without_a_serial():
    assert get_names(import_items("Item,Serial\nTorch,n/a\nTorch,n/a")) == ["Torch", "Torch"]


def test_skips_a_repeated_name_and_serial():
    assert get_skip_reasons(import_items("Item,Serial\nZ8,301\nZ8,301")) == {3: "duplicate"}


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [("LENSES,", "heading"), ("Lighting:,", "heading"), ("Total sum insured,900", "total")],
)
def test_reports_a_row_that_is_not_an_item(row, expected_reason):
    assert get_skip_reasons(import_items(f"Item,Value\nZ8,900\n{row}")) == {3: expected_reason}


@pytest.mark.parametrize("name", ["Batteries", "TRIPOD", "Total eclipse filter"])
def test_keeps_an_item_that_resembles_a_heading_or_total(name):
    assert get_names(import_items(f"Item,Value\n{name},")) == [name]


@pytest.mark.parametrize(("status", "is_retired"), [("Lost/Stolen", True), ("Not sold", False)])
def test_reads_the_retired_state_from_the_status(status, is_retired):
    assert import_items(f"Item,Status\nZ8,{status}").details[0].is_retired is is_retired
