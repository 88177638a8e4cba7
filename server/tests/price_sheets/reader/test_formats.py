from decimal import Decimal

import pytest

from aisleworth.price_sheets import errors
from tests.price_sheets.files import (
    build_archive,
    build_xls,
    build_xlsx,
    read_archive,
    read_costs,
    read_preview,
    read_worksheet,
)

CLEAN_TEXT = 'UPC,Name,Cost\n012345678905,"Crème, 12"" tin",1204.50\n5901234123457,Mug,3.45\n'
EXPECTED_PRODUCTS = [
    ("00012345678905", 'Crème, 12" tin', Decimal("1204.50")),
    ("05901234123457", "Mug", Decimal("3.45")),
]
WORKSHEET_ROWS = [
    ["UPC", "Name", "Cost"],
    [12345678905, 'Crème, 12" tin', 1204.5],
    [5901234123457, "Mug", 3.4499999999999997],
]
XLSX_MEMBERS = read_archive(build_xlsx(Prices=WORKSHEET_ROWS))


def list_products(content):
    return [(row.code, row.description, row.unit_cost) for row in read_preview(content).first_rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_each_encoding(encoding):
    assert list_products(CLEAN_TEXT.encode(encoding)) == EXPECTED_PRODUCTS


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT.replace("\n", "\r\n"),
        CLEAN_TEXT.replace("\n", "\r"),
        CLEAN_TEXT.replace("\n", ",,\n,,,\n\n"),
        CLEAN_TEXT.replace("Mug", " Mug\0 "),
        CLEAN_TEXT.replace('12""', '12"'),
        'UPC;Name;Cost, net\n012345678905;Crème, 12" tin;1.204,50\n5901234123457;Mug;3,45\n',
        'UPC\tName\tCost\n12345678905\tCrème, 12" tin\t$1,204.50\n5901234123457\tMug\t$3.45',
    ],
)
def test_reads_a_resaved_file_like_the_clean_one(text):
    assert list_products(text) == EXPECTED_PRODUCTS


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
@pytest.mark.parametrize(
    "title",
    ["Acme, Inc. UPC list", "Prices; all EAN codes", "Acme | ISBN list", "Acme, tel 18005550100"],
)
def test_punctuation_in_a_title_is_not_the_delimiter(title, delimiter):
    worksheet = read_worksheet(f"{title}\nUPC{delimiter}Cost\n012345678905{delimiter}3\n")

    assert worksheet.headers == ["UPC", "Cost"]


@pytest.mark.parametrize(
    ("first_name", "second_name"), [('"Mug', "Pan"), ('"Mug', 'Pan 12"'), ('"Big" mug', "Pan")]
)
def test_stray_quotes_merge_no_rows(first_name, second_name):
    text = f"UPC,Name,Cost\n012345678905,{first_name},3\n5901234123457,{second_name},7\n"

    assert read_costs(text) == ["3.00", "7.00"]


@pytest.mark.parametrize(
    "content",
    [
        build_archive(XLSX_MEMBERS),
        build_archive(XLSX_MEMBERS | {"xl/styles.xml": "<a><fills><fill/></fills></a>"}),
        build_xls(WORKSHEET_ROWS),
    ],
    ids=["xlsx", "xlsx with invalid styles", "xls"],
)
def test_reads_a_workbook_like_the_text_file(content):
    assert list_products(content) == EXPECTED_PRODUCTS


def test_reads_a_strict_open_xml_workbook():
    namespace = b"schemas.openxmlformats.org/spreadsheetml/2006/main"
    members = {
        name: xml.replace(namespace, b"purl.oclc.org/ooxml/spreadsheetml/main")
        for name, xml in XLSX_MEMBERS.items()
    }

    assert list_products(build_archive(members)) == EXPECTED_PRODUCTS


def test_workbook_number_with_three_decimal_places_is_not_ambiguous():
    assert read_costs(build_xlsx(Prices=[["UPC", "Cost"], [12345678905, 1.375]])) == ["1.38"]


def test_error_cell_of_an_xls_workbook_is_no_cost():
    content = build_xls([["UPC", "Cost"], [12345678905, 3], [12345678905, "#N/A"]])

    assert read_costs(content) == ["3.00", None]


def test_cells_of_an_html_table_stay_under_their_headers():
    html = """<table>
        <tr><th>Brand<th>UPC<th>Name<th>Size<th>Unit<br>Cost<th>MSRP
        <tr><td rowspan=2>Acme<td>012345678905<td colspan=2>Mug<td>3.00<td>6.99
        <tr><td>5901234123457<td>Pan<td>12<td>7.00<td>14.99
    </table>"""

    assert read_costs(html) == ["3.00", "7.00"]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"%PDF-1.7", "PDF"),
        (b"<!DOCTYPE html><html><table><tr><td>Sign in</table>", "web page"),
        (b'<?xml version="1.0"?><Workbook/>', "XML"),
        (build_archive({"content.xml": ""}), "OpenDocument"),
        (build_archive({"prices.csv": ""}), "ZIP archive"),
        (b"\xd0\xcf\x11\xe0" + "EncryptedPackage".encode("utf-16-le"), "password"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_refusal_names_the_format(content, expected_cause):
    with pytest.raises(errors.UnsupportedFormatError, match=expected_cause):
        read_worksheet(content)


def test_refuses_a_truncated_workbook():
    with pytest.raises(errors.UnreadableFileError, match="damaged"):
        read_worksheet(build_archive(XLSX_MEMBERS)[:500])


def test_refuses_a_workbook_above_the_unpacked_size_limit():
    with pytest.raises(errors.FileTooLargeError, match="64 MB unpacked"):
        read_worksheet(build_archive({"xl/workbook.xml": bytes(64 * 1024 * 1024 + 1)}))
