import io
import zipfile
from decimal import Decimal

import openpyxl
import pytest

from aisleworth.core.errors import PayloadTooLargeError
from aisleworth.price_sheets import errors
from aisleworth.price_sheets.reader.layout import read_sheet_layout
from aisleworth.price_sheets.reader.preview import build_preview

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


def build_workbook(**rows_by_worksheet):
    workbook = openpyxl.Workbook(write_only=True)
    for name, rows in rows_by_worksheet.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_archive(member_name, content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(member_name, content)
    return buffer.getvalue()


def list_products(layout):
    preview = build_preview(layout.headers, layout.rows, layout.column_mapping)
    return [(row.code, row.description, row.unit_cost) for row in preview.first_rows]


@pytest.fixture
def read_layout(tmp_path):
    def read(content):
        path = tmp_path / "upload"
        path.write_bytes(content)
        return read_sheet_layout(path)

    return read


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_reads_each_encoding(read_layout, encoding):
    assert list_products(read_layout(CLEAN_TEXT.encode(encoding))) == EXPECTED_PRODUCTS


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT.replace("\n", "\r\n"),
        CLEAN_TEXT.replace("\n", "\r"),
        CLEAN_TEXT.replace("\n", ",,\n,,,\n\n"),
        CLEAN_TEXT.replace("Mug", " Mug\0 "),
        "Acme UPC price list\nCall 555-0100; open daily\n\n" + CLEAN_TEXT,
        CLEAN_TEXT + 'UPC,Name,Cost\nGrand total,,"$1,207.95"\n',
        'UPC;Name;Cost, net\n012345678905;Crème, 12" tin;1.204,50\n5901234123457;Mug;3,45\n',
        'UPC\tName\tCost\n12345678905\tCrème, 12" tin\t$1,204.50\n5901234123457\tMug\t$3.45',
    ],
)
def test_reads_a_resaved_file_like_the_clean_one(read_layout, text):
    assert list_products(read_layout(text.encode())) == EXPECTED_PRODUCTS


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
@pytest.mark.parametrize(
    "title",
    ["Acme, Inc. UPC list", "Prices; all EAN codes", "Acme | ISBN list", "Acme, tel 18005550100"],
)
def test_punctuation_in_a_title_is_not_the_delimiter(read_layout, title, delimiter):
    layout = read_layout(f"{title}\nUPC{delimiter}Cost\n012345678905{delimiter}3\n".encode())

    assert layout.headers == ["UPC", "Cost"]


def test_reads_a_workbook_like_the_text_file(read_layout):
    assert list_products(read_layout(build_workbook(Prices=WORKSHEET_ROWS))) == EXPECTED_PRODUCTS


def test_workbook_number_with_three_decimal_places_is_not_ambiguous(read_layout):
    layout = read_layout(build_workbook(Prices=[["UPC", "Cost"], [12345678905, 1.375]]))

    assert list_products(layout) == [("00012345678905", "", Decimal("1.38"))]


def test_reads_the_first_worksheet_with_a_code_column(read_layout):
    content = build_workbook(Terms=[["Acme"], ["Net 30"], ["No returns"]], Prices=WORKSHEET_ROWS)

    assert read_layout(content).worksheet_name == "Prices"


def test_row_numbers_match_a_spreadsheet(read_layout):
    layout = read_layout(b'Title\n\nUPC,Name\n012345678905,"Two\nlines"\n\n96385074,Mug\n')

    assert [row.row_number for row in layout.rows] == [4, 6]


def test_keeps_the_first_row_of_a_file_without_a_header(read_layout):
    layout = read_layout(b"012345678905\n5901234123457\n")

    assert (layout.headers, len(layout.rows)) == ([""], 2)


def test_keeps_unreadable_rows_above_the_first_code(read_layout):
    layout = read_layout(b"UPC,Name,Cost\nTBD,Barcode price gun,call\n012345678905,Mug,3\n")

    assert [row.row_number for row in layout.rows] == [2, 3]


def test_keeps_a_product_named_total(read_layout):
    assert len(read_layout(b"UPC,Name,Cost\n012345678905,Total,3.00\n").rows) == 1


def test_accepts_20000_rows(read_layout):
    assert len(read_layout(b"Title\nUPC\n" + b"012345678905\n" * 20_000).rows) == 20_000


def test_refuses_more_than_20000_rows(read_layout):
    with pytest.raises(errors.TooManyRowsError, match="20,000 rows"):
        read_layout(b"UPC\n" + b"012345678905\n" * 20_001)


def test_refuses_more_than_200_columns(read_layout):
    with pytest.raises(errors.TooManyColumnsError, match="200 columns"):
        read_layout(b"UPC" + b",Size" * 200)


def test_refuses_a_workbook_above_the_unpacked_size_limit(read_layout):
    with pytest.raises(PayloadTooLargeError, match="64 MB unpacked"):
        read_layout(build_archive("xl/workbook.xml", bytes(64 * 1024 * 1024 + 1)))


def test_refuses_an_unclosed_quote_instead_of_merging_rows(read_layout):
    with pytest.raises(errors.UnreadableSheetError, match="invalid quoting"):
        read_layout(b'UPC,Name\n012345678905,"Mug\n5901234123457,Cup\n')


def test_refuses_a_truncated_workbook(read_layout):
    with pytest.raises(errors.UnreadableSheetError, match="damaged"):
        read_layout(build_workbook(Prices=WORKSHEET_ROWS)[:500])


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.7", b"\xd0\xcf\x11\xe0\xa1\xb1", build_archive("content.xml", b"")],
    ids=["pdf", "xls", "ods"],
)
def test_refuses_another_format(read_layout, content):
    with pytest.raises(errors.UnsupportedFormatError):
        read_layout(content)


@pytest.mark.parametrize("content", [b"", b"\n,,\n", b"UPC,Cost\n"])
def test_refuses_a_file_without_product_rows(read_layout, content):
    with pytest.raises(errors.EmptySheetError):
        read_layout(content)
