"""The columns of Shopify's product CSV that the shop uses, under both header styles."""

import re
import unicodedata
from enum import StrEnum


class Column(StrEnum):
    """The values are the headers of an export, in order. Shopify imports these as well."""

    HANDLE = "Handle"
    TITLE = "Title"
    DESCRIPTION = "Body (HTML)"
    TYPE = "Type"
    TAGS = "Tags"
    PUBLISHED = "Published"
    STATUS = "Status"
    OPTION1_NAME = "Option1 Name"
    OPTION1_VALUE = "Option1 Value"
    OPTION2_VALUE = "Option2 Value"
    OPTION3_VALUE = "Option3 Value"
    SKU = "Variant SKU"
    PRICE = "Variant Price"
    STOCK = "Variant Inventory Qty"
    IMAGE_URL = "Image Src"
    IMAGE_POSITION = "Image Position"
    SHAPE = "Shape (product.metafields.custom.shape)"
    MATERIAL = "Material (product.metafields.custom.material)"
    STYLE = "Style (product.metafields.custom.style)"
    KNOT_DENSITY = "Knot density (product.metafields.custom.knot_density)"
    ORIGIN = "Origin (product.metafields.custom.origin)"
    CARE_NOTES = "Care notes (product.metafields.custom.care_notes)"
    LEAD_TIME = "Lead time weeks"


_OTHER_HEADERS = {
    Column.HANDLE: ["URL handle"],
    Column.DESCRIPTION: ["Description"],
    Column.PUBLISHED: ["Published on online store"],
    Column.SKU: ["SKU"],
    Column.PRICE: ["Price"],
    Column.STOCK: ["Inventory quantity"],
    Column.IMAGE_URL: ["Product image URL"],
    Column.MATERIAL: ["Materials"],
    Column.STYLE: ["Category", "Categories"],
    Column.KNOT_DENSITY: ["Knots per square inch", "KPSI"],
    Column.CARE_NOTES: ["Care", "Care instructions"],
}


def normalize_header(header: str) -> str:
    """Ignore case, spacing, punctuation and a suffix in brackets, such as a metafield's key."""
    return re.sub(r"\(.*|[\W_]", "", unicodedata.normalize("NFKC", header).casefold())


_COLUMNS_BY_HEADER = {
    normalize_header(header): column
    for column in Column
    for header in [column.value, *_OTHER_HEADERS.get(column, [])]
}


def find_column(header: str) -> Column | None:
    return _COLUMNS_BY_HEADER.get(normalize_header(header))
