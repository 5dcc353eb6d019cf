"""The Internet Archive's responses. Any metadata field can be absent, a string or a list."""

from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, model_validator


def _convert_to_list(value: object) -> list[str]:
    values = value if isinstance(value, list) else [value]
    return [str(item).strip() for item in values if item]


TextList = Annotated[list[str], BeforeValidator(_convert_to_list)]
FirstText = Annotated[str, BeforeValidator(lambda value: next(iter(_convert_to_list(value)), ""))]


class ItemMetadata(BaseModel):
    identifier: FirstText
    title: FirstText = ""
    creator: TextList = []
    description: TextList = []
    language: FirstText = ""
    runtime: FirstText = ""
    collection: TextList = []
    mediatype: FirstText = ""
    access_restricted: FirstText = Field(default="", alias="access-restricted-item")
    downloads: int = 0


class ItemFile(BaseModel):
    name: str
    format: FirstText = ""
    original: FirstText = ""
    title: FirstText = ""
    track: FirstText = ""
    length: FirstText = ""
    size: int | None = None
    private: bool = False


class ItemPayload(BaseModel):
    metadata: ItemMetadata | None = None
    files: list[ItemFile] = []
    is_dark: bool = False
    error: str | None = None
    errcode: int | None = None

    @model_validator(mode="before")
    @classmethod
    def accept_empty_list(cls, body: object) -> object:
        """An unknown identifier gives `{}` or `[]`."""
        return {} if body == [] else body


class SearchResponse(BaseModel):
    docs: list[ItemMetadata]


class SearchPayload(BaseModel):
    """An error arrives with HTTP 200 and no `response`, so it fails validation."""

    response: SearchResponse
