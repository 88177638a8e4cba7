"""The `aisleworth` command."""

import argparse
import json
import sys

from aisleworth.app import create_api


def main() -> None:
    parser = argparse.ArgumentParser(prog="aisleworth")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("openapi", help="print the OpenAPI document")
    parser.parse_args()
    sys.stdout.write(json.dumps(create_api().openapi(), indent=2) + "\n")
