from typing import Literal

from kitroll.schemas.base import Schema


class Health(Schema):
    status: Literal["ok"]
