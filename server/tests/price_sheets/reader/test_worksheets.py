import pytest

from aisleworth.price_sheets import errors
from aisleworth.price_sheets.reader.worksheets import parse_content
from tests.price_sheets.files import build_xlsx, read_worksheet

PRODUCT_ROWS = [["UPC", "Cost"], ["012345678905", 3]]


def test_proposes_the_worksheet_with_products():
    content = build_xlsx(Terms=[["Acme"], ["Order by UPC"], ["Net 30"]], Prices=PRODUCT_ROWS)

    assert read_worksheet(content).name == "Prices"


@pytest.mark.parametrize(("currency", "expected_name"), [("USD", "South"), ("CAD", "North")])
def test_proposes_the_worksheet_in_the_currency_of_the_account(currency, expected_name):
    content = build_xlsx(
        North=[["UPC", "Cost CAD"], ["012345678905", 4], ["5901234123457", 9]],
        South=[["UPC", "Cost USD"], ["012345678905", 3]],
    )

    assert read_worksheet(content, currency).name == expected_name


def test_names_an_oversized_worksheet_beside_one_with_products():
    content = build_xlsx(Stock=[["x"] * 201], Prices=PRODUCT_ROWS)

    assert parse_content(content, "USD").oversized_worksheet_names == ["Stock"]


def test_accepts_20000_rows():
    assert read_worksheet(b"Title\nUPC\n" + b"012345678905\n" * 20_000).row_count == 20_000


def test_refuses_more_than_20000_rows():
    with pytest.raises(errors.TooManyRowsError, match="20,000 rows"):
        read_worksheet(b"UPC\n" + b"012345678905\n" * 20_001)


def test_refusal_names_the_row_with_more_than_200_columns():
    with pytest.raises(errors.TooManyColumnsError, match="Row 2 has over 200 columns"):
        read_worksheet(b"Title\nUPC" + b",Size" * 200)


def test_refuses_more_than_100_worksheets():
    with pytest.raises(errors.FileTooComplexError, match="100 tabs"):
        read_worksheet(build_xlsx(**{f"Tab{index}": [] for index in range(101)}))


@pytest.mark.parametrize("content", [b"", b"\n,,\n", b"UPC,Cost\n"])
def test_refuses_a_file_without_product_rows(content):
    with pytest.raises(errors.EmptyFileError):
        read_worksheet(content)
