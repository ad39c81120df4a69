"""Creates the demo account through the services that the API uses."""

from datetime import timedelta
from uuid import UUID, uuid4, uuid5

import time_machine
from sqlalchemy.orm import Session

from dev.demo_events import DemoEvent, Handover, build_demo_events, get_local_time
from dev.demo_gear import DEMO_GEAR
from dev.request_bodies import get_loan_action
from kitroll.database import create_database_engine, create_session_factory
from kitroll.enums import AuthMethod, EventStatus, Plan
from kitroll.models import User
from kitroll.schemas.attendees import AttendeeCreate
from kitroll.schemas.events import EventCreate, EventUpdate
from kitroll.schemas.items import ItemCreate, ItemUpdate
from kitroll.schemas.loans import LoanEntryCreate
from kitroll.services import attendees, events, item_creation, items, loans
from kitroll.services.crypto import password_context
from kitroll.services.users import lock_password_user

DEMO_EMAIL = "demo@kitroll.example"
DEMO_PASSWORD = "kitroll-demo"
SCAN_INTERVAL = timedelta(seconds=25)


def seed_demo_account(database_url: str) -> None:
    """Does nothing if the account exists."""
    engine = create_database_engine(database_url)
    with create_session_factory(engine).begin() as session:
        if lock_password_user(session, DEMO_EMAIL) is None:
            owner_id = create_demo_user(session)
            for demo_event in build_demo_events():
                EventSeeder(session, owner_id, demo_event).seed_event()
    engine.dispose()


def create_demo_user(session: Session) -> UUID:
    user = User(
        email=DEMO_EMAIL,
        auth_method=AuthMethod.PASSWORD,
        password_hash=password_context.hash(DEMO_PASSWORD),
        created_at=get_local_time(-65),
        entitlement_active=True,
        entitlement_plan=Plan.ANNUAL,
        entitlement_expires_at=get_local_time(300),
    )
    session.add(user)
    session.flush()
    return user.id


class EventSeeder:
    def __init__(self, session: Session, owner_id: UUID, demo_event: DemoEvent) -> None:
        self._demo_event = demo_event
        event_id = uuid4()
        self._scope = (session, owner_id, event_id)
        self._item_ids = {item.name: uuid5(event_id, item.label_code) for item in DEMO_GEAR}
        self._attendee_ids = {name: uuid4() for name in demo_event.contacts_by_name}
        self._holder_ids: dict[str, UUID | None] = {}

    def seed_event(self) -> None:
        # Moving the clock gives the server's own timestamps their historical values.
        with time_machine.travel(self._demo_event.created_at.timestamp()) as clock:
            self._create_event()
            self._create_records()
            for handover in self._demo_event.handovers:
                entries = self._build_entries(handover)
                clock.move_to(entries[-1].at.timestamp())
                loans.create_entries(*self._scope, entries)
            for name in self._demo_event.retired_item_names:
                items.update_item(*self._scope, self._item_ids[name], ItemUpdate(is_retired=True))
            if self._demo_event.is_closed:
                events.update_event(*self._scope, EventUpdate(status=EventStatus.CLOSED))

    def _create_event(self) -> None:
        session, owner_id, event_id = self._scope
        start_date = self._demo_event.start_date
        request = EventCreate(
            id=event_id,
            name=self._demo_event.name,
            notes=self._demo_event.notes,
            start_date=start_date,
            end_date=start_date + timedelta(days=self._demo_event.day_count - 1),
        )
        events.create_event(session, owner_id, request)

    def _create_records(self) -> None:
        new_items = [
            ItemCreate(id=self._item_ids[item.name], reuses_label=True, **item._asdict())
            for item in DEMO_GEAR
            if item.name not in self._demo_event.omitted_item_names
        ]
        new_attendees = [
            AttendeeCreate(id=self._attendee_ids[name], name=name, contact=contact)
            for name, contact in self._demo_event.contacts_by_name.items()
        ]
        item_creation.create_items(*self._scope, new_items)
        attendees.create_attendees(*self._scope, new_attendees)

    def _build_entries(self, handover: Handover) -> list[LoanEntryCreate]:
        attendee_id = self._attendee_ids[handover.holder_name] if handover.holder_name else None
        entries = [
            LoanEntryCreate(
                id=uuid4(),
                item_id=self._item_ids[name],
                action=get_loan_action(self._holder_ids.get(name), attendee_id),
                attendee_id=attendee_id,
                from_attendee_id=self._holder_ids.get(name),
                at=handover.at + index * SCAN_INTERVAL,
                device_id="demo-phone",
                note=handover.note,
            )
            for index, name in enumerate(handover.item_names)
        ]
        self._holder_ids |= dict.fromkeys(handover.item_names, attendee_id)
        return entries
