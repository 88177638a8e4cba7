"""Checks the order of the server's layers from the import statements in its source."""

import ast
from pathlib import Path

import pytest

import aisleworth

PACKAGE_DIRECTORY = Path(aisleworth.__file__).parent

# Each top-level module or package may import only those listed after it.
LAYERS = [
    "__main__",
    "cli",
    "app",
    "migrations",
    "accounts",
    "exports",
    "price_sheets",
    "sales",
    "catalog",
    "replication",
    "buy_lists",
    "parameters",
    "live_updates",
    "sync",
    "seller_links",
    "auth",
    "integrations",
    "marketplaces",
    "core",
]


def get_layer(path):
    return path.relative_to(PACKAGE_DIRECTORY).parts[0].removesuffix(".py")


def list_imported_names(path):
    names = []
    for node in ast.walk(ast.parse(path.read_text())):
        if isinstance(node, ast.Import):
            names += [alias.name for alias in node.names]
        elif isinstance(node, ast.ImportFrom):
            names += [f"{node.module}.{alias.name}" for alias in node.names]
    return names


def test_every_module_belongs_to_a_listed_layer():
    layers = {get_layer(path) for path in PACKAGE_DIRECTORY.rglob("*.py")}

    assert layers - set(LAYERS) == {"__init__"}


@pytest.mark.parametrize("layer", LAYERS[1:])
def test_layer_imports_no_higher_layer(layer):
    higher_prefixes = tuple(f"aisleworth.{name}." for name in LAYERS[: LAYERS.index(layer)])

    violations = [
        f"{path.relative_to(PACKAGE_DIRECTORY)} imports {name}"
        for path in PACKAGE_DIRECTORY.rglob("*.py")
        if get_layer(path) == layer
        for name in list_imported_names(path)
        if f"{name}.".startswith(higher_prefixes)
    ]

    assert violations == []
