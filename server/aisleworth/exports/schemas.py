from typing import Annotated

from pydantic import Field

from aisleworth.core.schemas import ApiModel, Text

# Excludes control characters, line breaks and path separators.
FILE_NAME_PATTERN = r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029/\\]+\.csv$"


class ExportFile(ApiModel):
    name: Annotated[str, Field(pattern=FILE_NAME_PATTERN, max_length=255)]
    content: Annotated[Text, Field(min_length=1)]


class ExportEmail(ApiModel):
    title: Annotated[Text, Field(min_length=1, max_length=100)]
    files: Annotated[list[ExportFile], Field(min_length=1, max_length=100)]
