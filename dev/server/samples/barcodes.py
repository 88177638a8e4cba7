"""SVG drawings of UPC-A and EAN-13 barcodes."""

LEFT_ODD_PATTERNS = [
    "0001101",
    "0011001",
    "0010011",
    "0111101",
    "0100011",
    "0110001",
    "0101111",
    "0111011",
    "0110111",
    "0001011",
]
# The first digit of an EAN-13 has no bars: it selects odd or even parity for the next six.
PARITIES_BY_FIRST_DIGIT = [
    "OOOOOO",
    "OOEOEE",
    "OOEEOE",
    "OOEEEO",
    "OEOOEE",
    "OEEOOE",
    "OEEEOO",
    "OEOEOE",
    "OEOEEO",
    "OEEOEO",
]
RIGHT_PATTERNS = [pattern.translate(str.maketrans("01", "10")) for pattern in LEFT_ODD_PATTERNS]
LEFT_PATTERNS = {"O": LEFT_ODD_PATTERNS, "E": [pattern[::-1] for pattern in RIGHT_PATTERNS]}
EDGE_GUARD = "101"
CENTER_GUARD = "01010"
QUIET_ZONE = "0" * 11
BAR_HEIGHT_MODULES = 44


def encode_modules(code: str) -> str:
    """Return "1" for each dark module and "0" for each light one, quiet zones included."""
    first_digit, *digits = (int(digit) for digit in code.zfill(13))
    left_half = "".join(
        LEFT_PATTERNS[parity][digit]
        for parity, digit in zip(PARITIES_BY_FIRST_DIGIT[first_digit], digits[:6], strict=True)
    )
    right_half = "".join(RIGHT_PATTERNS[digit] for digit in digits[6:])
    return QUIET_ZONE + EDGE_GUARD + left_half + CENTER_GUARD + right_half + EDGE_GUARD + QUIET_ZONE


def render_barcode_svg(code: str) -> str:
    modules = encode_modules(code)
    path = "".join(
        f"M{index} 0h1v{BAR_HEIGHT_MODULES}h-1z"
        for index, module in enumerate(modules)
        if module == "1"
    )
    return (
        f'<svg viewBox="0 0 {len(modules)} {BAR_HEIGHT_MODULES}" role="img" '
        f'aria-label="Barcode {code}"><path d="{path}"/></svg>'
    )
