"""The demo organiser's events, dated relative to the time of seeding."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import NamedTuple


class Handover(NamedTuple):
    """`item_names` pass to `holder_name`, or are checked in if that is None."""

    at: datetime
    holder_name: str | None
    item_names: Sequence[str]
    note: str = ""


@dataclass(frozen=True)
class DemoEvent:
    name: str
    notes: str
    created_at: datetime
    start_date: date
    day_count: int
    contacts_by_name: dict[str, str]
    handovers: Sequence[Handover] = ()
    omitted_item_names: Sequence[str] = ()
    retired_item_names: Sequence[str] = ()
    is_closed: bool = False


def get_local_time(day_offset: int, clock_time: str = "09:00") -> datetime:
    day = datetime.now().astimezone().date() + timedelta(days=day_offset)
    return datetime.combine(day, time.fromisoformat(clock_time)).astimezone()


def get_recent_time(minutes_ago: int) -> datetime:
    return datetime.now().astimezone().replace(microsecond=0) - timedelta(minutes=minutes_ago)


def build_demo_events() -> list[DemoEvent]:
    return [build_bird_weekend(), build_night_walk(), build_upcoming_tour(), build_workshop()]


def build_bird_weekend() -> DemoEvent:
    return DemoEvent(
        name="Winter Birds Weekend",
        notes="Hides booked for both mornings.",
        created_at=get_local_time(-63),
        start_date=get_local_time(-56).date(),
        day_count=2,
        contacts_by_name={
            "Grace Whitfield": "grace.w@example.com",
            "Henrik Larsen": "07700 900214",
            "Lee Park": "07700 900461",
            "Rosa Almeida": "",
        },
        handovers=[
            Handover(get_local_time(-56, "07:20"), "Grace Whitfield", ["100–400mm f/5.6–8"]),
            Handover(get_local_time(-56, "07:24"), "Henrik Larsen", ["Body C", "Monopod"]),
            Handover(get_local_time(-56, "07:31"), "Lee Park", ["70–200mm f/2.8", "Extender 1.4×"]),
            Handover(get_local_time(-56, "12:45"), "Rosa Almeida", ["100–400mm f/5.6–8"]),
            Handover(get_local_time(-56, "16:40"), None, ["Body C", "Monopod"]),
            Handover(get_local_time(-55, "07:05"), "Grace Whitfield", ["Body C", "Rain cover"]),
            Handover(get_local_time(-55, "15:10"), None, ["70–200mm f/2.8", "Extender 1.4×"]),
            Handover(get_local_time(-55, "15:18"), None, ["Body C", "Rain cover"]),
            Handover(get_local_time(-55, "15:26"), None, ["100–400mm f/5.6–8"]),
        ],
        omitted_item_names=["Speedlight 1", "Speedlight 2", "LED panel", "ND filter set"],
        is_closed=True,
    )


def build_night_walk() -> DemoEvent:
    return DemoEvent(
        name="City Lights Night Walk",
        notes="Meet under the station clock at 18:00.",
        created_at=get_local_time(-40),
        start_date=get_local_time(-35).date(),
        day_count=1,
        contacts_by_name={
            "Amir Haddad": "amir.haddad@example.com",
            "Chloé Martin": "",
            "Jonas Weber": "07700 900733",
            "Mei Lin": "mei.lin@example.com",
            "Oliver Grant": "",
        },
        handovers=[
            Handover(get_local_time(-35, "18:08"), "Amir Haddad", ["Body A", "50mm f/1.8"]),
            Handover(get_local_time(-35, "18:11"), "Jonas Weber", ["Tall tripod", "LED panel"]),
            Handover(get_local_time(-35, "18:15"), "Mei Lin", ["15–35mm f/2.8", "Carbon tripod"]),
            Handover(get_local_time(-35, "19:50"), "Chloé Martin", ["50mm f/1.8"]),
            Handover(get_local_time(-35, "20:25"), "Oliver Grant", ["15–35mm f/2.8"]),
            Handover(get_local_time(-35, "22:02"), None, ["Body A", "50mm f/1.8", "15–35mm f/2.8"]),
            Handover(get_local_time(-35, "22:06"), None, ["Carbon tripod"]),
            Handover(get_local_time(-35, "22:09"), None, ["Tall tripod"], "One leg lock is loose."),
        ],
        omitted_item_names=["100–400mm f/5.6–8", "100mm macro", "Extender 1.4×", "Polariser"],
        is_closed=True,
    )


def build_upcoming_tour() -> DemoEvent:
    return DemoEvent(
        name="Highlands Autumn Tour",
        notes="No signal in Torridon. Print spare labels before leaving.",
        created_at=get_local_time(-12),
        start_date=get_local_time(42).date(),
        day_count=8,
        contacts_by_name={
            "Dana Reyes": "dana.reyes@example.com",
            "Fiona Mackay": "07700 900128",
            "Henrik Larsen": "07700 900214",
            "Yusuf Demir": "",
        },
        omitted_item_names=["Speedlight 1", "Speedlight 2", "LED panel", "Body D", "Monopod"],
    )


def build_workshop() -> DemoEvent:
    damage_note = "Dropped in a rock pool. Does not fire."
    return DemoEvent(
        name="Spring Coast Workshop",
        notes="Sunrise at the harbour wall, then long exposures at low tide.",
        created_at=get_local_time(-6),
        start_date=get_local_time(-1).date(),
        day_count=4,
        contacts_by_name={
            "Dana Reyes": "dana.reyes@example.com",
            "Lee Park": "07700 900461",
            "Mina Okafor": "Room 12, Harbour Inn",
            "Sam Ito": "sam.ito@example.com",
            "Priya Nair": "07700 900852",
            "Tomás Silva": "",
            "Hannah Berg": "hannah.berg@example.com",
            "Noah Fischer": "",
        },
        handovers=[
            Handover(get_local_time(-1, "06:42"), "Dana Reyes", ["Body B", "Carbon tripod"]),
            Handover(get_local_time(-1, "06:47"), "Priya Nair", ["Body A", "24–105mm f/4"]),
            Handover(get_local_time(-1, "06:55"), "Sam Ito", ["70–200mm f/2.8"]),
            Handover(get_local_time(-1, "10:20"), "Tomás Silva", ["ND filter set", "Speedlight 2"]),
            Handover(get_local_time(-1, "14:05"), "Hannah Berg", ["ND filter set"]),
            Handover(get_local_time(-1, "18:31"), None, ["Body A", "24–105mm f/4"]),
            Handover(get_local_time(-1, "18:36"), None, ["ND filter set"]),
            Handover(get_local_time(-1, "18:40"), None, ["Speedlight 2"], damage_note),
            Handover(get_recent_time(185), "Mina Okafor", ["Body C", "Ultra-wide 14mm"]),
            Handover(get_recent_time(178), "Noah Fischer", ["Wireless remote"]),
            Handover(get_recent_time(171), "Sam Ito", ["Travel tripod"]),
            Handover(get_recent_time(96), "Mina Okafor", ["Polariser"]),
            Handover(get_recent_time(54), "Lee Park", ["Extender 1.4×", "70–200mm f/2.8"]),
            Handover(get_recent_time(27), None, ["Wireless remote"]),
            Handover(get_recent_time(8), "Dana Reyes", ["50mm f/1.8"]),
        ],
        retired_item_names=["Speedlight 2"],
    )
