"""Recognizes what a cell holds, for files whose columns have no known names."""

import re

from kitroll.enums import ItemCategory
from kitroll.limits import MAX_EMAIL_LENGTH

EMAIL = re.compile(r"[^@\s,;]+@[^@\s,;]+")
PHONE = re.compile(r"[+(]*(\d[ ().\-/]*){7,15}")
DATE = re.compile(r"\d{4}[-/.]\d\d?[-/.]\d\d?(?!\d)|\d\d?[-/.]\d\d?[-/.](\d{4}|\d\d)(?![\d./-])")
SERIAL = re.compile(r"(?=.*\d{3})[A-Z\d-]{4,}")
LETTER = re.compile(r"[^\W\d_]")

# The first match wins, so a "lens cap" is an accessory and a "camera lens" is a lens.
CATEGORY_KEYWORDS = {
    ItemCategory.OTHER: (
        "other|accessory|accessories|adapter|backpack|bag|battery|batteries|cable|cap|card|case"
        "|charger|cleaning|cloth|cover|diffuser|filter|grip|hood|mic|microphone|plate|pouch|remote"
        "|strap|trigger"
    ),
    ItemCategory.LENS: r"lens|lense|objektive?|objectif|objetivo|\d+ ?mm (f/?|\d\.)\d[\w.]*",
    ItemCategory.FLASH: "flash|flashes|flashgun|speedlight|speedlite|strobe|blitz|blitze",
    ItemCategory.TRIPOD: "tripod|monopod|stative?|trépied|trípode",
    ItemCategory.BODY: (
        "(camera )?(body|bodies)|camera|dslr|mirrorless|kamera|gehäuse|boîtier|cámara"
    ),
}
CATEGORY_PATTERNS = {
    category: re.compile(rf"\b({keywords})s?\b", re.IGNORECASE)
    for category, keywords in CATEGORY_KEYWORDS.items()
}


def is_email(value: str) -> bool:
    return len(value) <= MAX_EMAIL_LENGTH and bool(EMAIL.fullmatch(value))


def is_contact(value: str) -> bool:
    return is_email(value) or bool(PHONE.fullmatch(value) and not DATE.match(value))


def is_serial(value: str) -> bool:
    return bool(SERIAL.fullmatch(value) and not DATE.match(value))


def is_category(value: str) -> bool:
    return any(pattern.fullmatch(value) for pattern in CATEGORY_PATTERNS.values())


def is_name(value: str) -> bool:
    is_other_type = is_email(value) or is_serial(value) or DATE.match(value)
    return bool(LETTER.search(value)) and not is_other_type


def find_category(text: str) -> ItemCategory | None:
    matches = (category for category, pattern in CATEGORY_PATTERNS.items() if pattern.search(text))
    return next(matches, None)
