import pytest

from aisleworth.catalog.products.pack_size import detect_pack_size


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Coffee, 12 oz (Pack of 3)", 3),
        ("Soup, Case of 12", 12),
        ("Soap 4-Pack", 4),
        ("Soap, 6 PACK", 6),
        ("Soap 2pk", 2),
        ("AA Batteries 8-Pack (Pack of 2)", 2),
        ("AA Batteries 8-Pack (Pack of 1)", None),
        ("Vitamins, 120 Count", None),
        ("Oatmeal, 12 Packets", None),
        ("Gum, Pack of 2.5 oz", None),
        ("Labels, 1,500 Pack", None),
        ("Trading Cards 2024 Pack", None),
    ],
)
def test_title_gives_the_pack_size_when_the_catalog_claims_one_unit(title, expected):
    assert detect_pack_size(title=title, package_quantity=1) == expected


def test_catalog_quantity_is_preferred_to_the_title():
    assert detect_pack_size(title="Soap 4-Pack", package_quantity=2) == 2


@pytest.mark.parametrize(
    ("title", "package_quantity", "expected"),
    [
        ("Fiber Softgels, 100 mg, 120 Capsules", 120, None),
        ("Fiber Softgels", 120, None),
        ("Allergy Relief, 30 Tablets", 30, None),
        ("Crayons 24ct", 24, None),
        ("Tumblers, Set of 4", 4, None),
        ("Allergy Relief, 30 Count (Pack of 2)", 30, 2),
        ("Ginger Ale, 12 oz", 12, 12),
    ],
)
def test_catalog_quantity_that_counts_the_contents_is_ignored(title, package_quantity, expected):
    assert detect_pack_size(title=title, package_quantity=package_quantity) == expected
