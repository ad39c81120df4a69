from enum import StrEnum, auto


class AuthMethod(StrEnum):
    APPLE = auto()
    PASSWORD = auto()


class Plan(StrEnum):
    MONTHLY = auto()
    ANNUAL = auto()


class EventStatus(StrEnum):
    ACTIVE = auto()
    CLOSED = auto()


class ItemCategory(StrEnum):
    BODY = auto()
    LENS = auto()
    FLASH = auto()
    TRIPOD = auto()
    OTHER = auto()


class ItemState(StrEnum):
    AVAILABLE = auto()
    ON_LOAN = auto()
    RETIRED = auto()


class LoanAction(StrEnum):
    OUT = auto()
    IN = auto()
    SWAP = auto()
