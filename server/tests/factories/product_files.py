from sqlalchemy import select

from kargha.catalog.models import Rug
from kargha.core.database import db

LEGACY_HEADER = (
    "Handle,Title,Body (HTML),Tags,Option1 Value,Variant SKU,Variant Price,Variant Inventory Qty,"
    "Image Src"
)
NEW_HEADER = (
    "URL handle,Title,Description,Tags,Option1 value,SKU,Price,Inventory quantity,Product image URL"
)
ROWS = (
    'amer,Amer,<p>Madder &amp; indigo.</p>,"wool, style:Oriental",8 x 10,A-1,1090.00,2,'
    "https://cdn.example.com/Amer_top.jpg?v=1\n"
    "amer,,,,160 x 230 cm,A-2,549.50,0,https://cdn.example.com/amer-corner.jpg\n"
    "amer,,,,,,,,https://cdn.example.com/amer-room.jpg\n"
)
PRODUCT_FILE = f"{LEGACY_HEADER}\n{ROWS}"


def build_product_file(rug_count):
    rows = (
        f"rug-{index},Rug {index},,wool,{size},,100,1,\n"
        for index in range(rug_count)
        for size in ("3 x 5", "8 x 10")
    )
    return f"{LEGACY_HEADER}\n{''.join(rows)}"


def get_only_rug():
    return db.session.scalars(select(Rug)).one_or_none()
