"""Seeded property tests of the whole reader."""

import json
from contextlib import suppress

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from aisleworth.price_sheets.errors import RefusedFileError
from aisleworth.price_sheets.reader.formats.detection import read_tables
from aisleworth.price_sheets.reader.layout import build_layout
from tests.amazon.bodies import build_upc
from tests.price_sheets.files import (
    build_archive,
    build_xlsx,
    read_archive,
    read_preview,
    read_worksheet,
)

SEED = 1
SETTINGS = settings(max_examples=300, deadline=None, database=None)

SIGNATURES = [b"", b"PK\x03\x04", b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", b"\xff\xfe", b"<table>"]
CELLS = [
    *["UPC", "ASIN", "Name", "Cost", "Case", "Case Cost", "Pack", "MSRP", "Total", "Net US$"],
    *["012345678905", "B0ABCDEF12", "8.1E+11", "3", "1.250", "$4.50 ea", "-6", "12/2 oz", "9" * 30],
    *[
        "",
        " ",
        "n/a",
        "Mug",
        '"',
        '"Mug',
        'Pan 12"',
        "\0",
        "²",
        "٣",
        "<td>",
        "<tr>",
        "<td rowspan=3>",
    ],
]
WORKSHEET_NAME = "xl/worksheets/sheet1.xml"
XLSX_MEMBERS = read_archive(build_xlsx(Prices=[["UPC", "Cost"], [12345678905, 3.5]]))


@st.composite
def generate_text_file(draw):
    delimiter = draw(st.sampled_from(",;\t|"))
    rows = draw(st.lists(st.lists(st.sampled_from(CELLS), max_size=5), max_size=8))
    prefix = draw(st.sampled_from(["", "<table>", f"UPC{delimiter}Pack{delimiter}Case Cost\n"]))
    return (prefix + "\n".join(map(delimiter.join, rows))).encode()


@st.composite
def generate_damaged_workbook(draw):
    xml = XLSX_MEMBERS[WORKSHEET_NAME]
    index = draw(st.integers(xml.index(b"<sheetData"), len(xml)))
    replacement = draw(st.text("019AZe.-<>", max_size=2)).encode()
    return build_archive(
        XLSX_MEMBERS | {WORKSHEET_NAME: xml[:index] + replacement + xml[index + 1 :]}
    )


ANY_FILE = st.one_of(
    st.builds(bytes.__add__, st.sampled_from(SIGNATURES), st.binary()),
    generate_text_file(),
    generate_damaged_workbook(),
)


@seed(SEED)
@SETTINGS
@given(ANY_FILE)
def test_any_bytes_give_rows_or_a_named_refusal(content):
    with suppress(RefusedFileError):
        assert read_preview(content).first_rows


@seed(SEED)
@SETTINGS
@given(generate_text_file())
def test_every_row_is_a_header_a_product_or_reported_as_skipped(content):
    with suppress(RefusedFileError):
        [table] = read_tables(content)
        layout = build_layout(table)

        rows = [*layout.header_rows, *layout.rows, *layout.skipped_rows]
        assert sorted(row.row_number for row in rows) == [row.row_number for row in table.rows]


@seed(SEED)
@SETTINGS
@given(st.sampled_from(",;\t|"), st.lists(st.text('a1 ",;\t|', max_size=6), min_size=1, max_size=5))
def test_unescaped_names_never_drop_a_row_or_change_its_cost(delimiter, names):
    records = [[build_upc(index), name, "12", "4.50", "9.99"] for index, name in enumerate(names)]
    lines = map(delimiter.join, [["UPC", "Name", "Pack", "Cost", "MSRP"], *records])

    rows = json.loads(read_worksheet("\n".join(lines)).rows_json)

    assert [row["cells"][0] for row in rows] == [record[0] for record in records]
    assert all(row["has_extra_cells"] or row["cells"][3] == "4.50" for row in rows)
