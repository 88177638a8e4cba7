import pytest

from tests.price_sheets.files import build_xlsx, read_costs, read_preview, read_worksheet


def list_row_numbers(text):
    return [row.row_number for row in read_preview(text).first_rows]


def test_row_numbers_match_a_spreadsheet():
    text = 'Title\n\nUPC,Name\n012345678905,"Two\nlines"\n\n96385074,Mug\n'

    assert list_row_numbers(text) == [4, 6]


def test_reports_titles_headings_repeated_headers_and_totals_as_skipped():
    text = "Acme\nUPC,Cost,Note\nTOYS,,\n012345678905,3,\nUPC,Cost,Note\nTotal,3,checked\n"

    skipped_rows = read_worksheet(text).skipped_rows.first_rows

    assert [row.text for row in skipped_rows] == [
        "Acme",
        "TOYS",
        "UPC Cost Note",
        "Total 3 checked",
    ]


@pytest.mark.parametrize(
    "text",
    [
        "012345678905\n5901234123457\n",
        "Rug,8.12345E+11,40\nMug,012345678905,3\n",
        "Rug,,40\nMug,012345678905,3\n",
    ],
)
def test_keeps_the_first_row_of_a_file_without_a_header(text):
    assert list_row_numbers(text) == [1, 2]


def test_keeps_unreadable_rows_above_the_first_code():
    text = "UPC,Name,Cost\nTBD,Barcode price gun,call\n012345678905,Mug,3\n"

    assert list_row_numbers(text) == [2, 3]


def test_keeps_a_product_named_total():
    assert list_row_numbers("Name,UPC,Cost\nTotal,012345678905,3.00\n") == [2]


@pytest.mark.parametrize(
    "header_lines",
    ["UPC,Case,,Unit,\n,Pack,Cost,Cost,SRP", ",Case,,Unit,\nUPC,Pack,Cost,Cost,SRP"],
)
def test_joins_a_header_of_two_rows(header_lines):
    worksheet = read_worksheet(f"{header_lines}\n012345678905,12,48,4,9.99")

    assert worksheet.headers == ["UPC", "Case Pack", "Case Cost", "Unit Cost", "Unit SRP"]


@pytest.mark.parametrize(
    ("second_section", "expected_cost"),
    [
        ("Barcode,Wholesale,MSRP\n96385074,7,15", "7.00"),
        ("MSRP,UPC,Cost\n15,96385074,7", "7.00"),
        ("UPC,MSRP\n96385074,15", None),
        ("UPC,Case Cost,MSRP\n96385074,84,15", None),
        ("UPC,Cost per 100,MSRP\n96385074,700,15", None),
        ("UPC,Cost EUR,MSRP\n96385074,6,15", None),
    ],
)
def test_follows_a_header_that_changes(second_section, expected_cost):
    text = f"UPC,Cost,MSRP\n012345678905,3,9\n{second_section}"

    assert read_costs(text) == ["3.00", expected_cost]


@pytest.mark.parametrize(
    "text",
    [
        "UPC,Name,Pack,Unit Cost\n96385074,Pan,6,3\n96385074,Mug, blue,2,38",
        "UPC,Name,Pack,Unit Cost,Note\n96385074,Pan,6,3,\n96385074,Mug, blue,2,38,",
        "UPC,Cost\n96385074,3\n96385074,$1,204.50",
        "UPC,Cost,\n96385074,3,\n96385074,$1,204.50",
        "UPC,Name,Pack,Unit Cost,Aisle,\n96385074,Pan,6,3,Home,\n96385074,Mug, blue,2,38,Home",
    ],
)
def test_row_with_more_cells_than_the_header_is_unreadable(text):
    assert read_costs(text) == ["3.00", "extra_cells"]


def test_delimiter_at_the_end_of_every_row_is_no_extra_cell():
    assert read_costs("UPC,Cost\n96385074,3,\n96385074,7,\n") == ["3.00", "7.00"]


def test_note_beside_a_worksheets_table_is_no_extra_cell():
    content = build_xlsx(Prices=[["UPC", "Cost"], [96385074, 3], [96385074, 7, "New!"]])

    assert read_costs(content) == ["3.00", "7.00"]
