"""Decides what each row changes, from the whole file and the property's current state."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from django.core.exceptions import ValidationError
from django.utils import timezone

from accounts.models import normalize_email
from console.roster.table import fold_text
from console.roster.widgets import ROLES_BY_KEY, TEXT_FORMAT_HINT
from entrances.models import AccessGrant, Entrance
from households.invitations import MEMBER_LIMIT
from properties.models import Membership, MembershipStatus, Property, Role, Unit


class Action(StrEnum):
    INVITE = "Invite"
    UPDATE_ACCESS = "Change access"
    ADD_UNIT = "Add unit"
    NONE = "No change"


@dataclass
class UnitPlan:
    unit: Unit
    is_new: bool = False
    members_by_email: dict[str, Membership] = field(default_factory=dict)
    former_emails: set[str] = field(default_factory=set)
    row_numbers_by_email: dict[str, str] = field(default_factory=dict)
    holder_email: str = ""
    member_count: int = 0


# import-export calls str() on every entry.
@dataclass(repr=False)
class RosterEntry:
    row_number: str = ""
    unit_name: str = ""
    email: str = ""
    name: str = ""
    role: str = ""
    entrances: list[Entrance] | None = None
    unmapped_cell: None = None
    action: Action = Action.NONE
    unit: Unit | None = None
    membership: Membership | None = None
    is_former_member: bool = False


def strip_zeros(unit_name: str) -> str:
    """Returns the number that a spreadsheet makes of 007, 1.10 or 7.0."""
    if re.fullmatch(r"\d+\.\d+", unit_name):
        unit_name = unit_name.rstrip("0").removesuffix(".")
    return re.sub(r"^0+(?=\d[\d.]*$)", "", unit_name)


class RosterPlanner:
    def __init__(self, property: Property, entrances: list[Entrance]) -> None:
        self.property = property
        self.default_entrances = [entrance for entrance in entrances if entrance.is_default]
        self.plans = {unit.name.lower(): UnitPlan(unit) for unit in property.units.all()}
        self.names_by_number = {strip_zeros(name): name for name in self.plans}
        self.emails_by_unit_and_role: dict[tuple[str, str], set[str]] = defaultdict(set)
        self.granted_ids: dict[UUID, set[UUID]] = defaultdict(set)
        self.load_memberships()

    def load_memberships(self) -> None:
        plans_by_id = {plan.unit.id: plan for plan in self.plans.values()}
        memberships = Membership.objects.filter(tenancy__unit__property=self.property)
        for membership in memberships.select_related("user", "tenancy"):
            plan, email = plans_by_id[membership.tenancy.unit_id], membership.user.email
            if membership.status == MembershipStatus.REMOVED:
                plan.former_emails.add(email)
                continue
            plan.members_by_email[email] = membership
            if membership.role == Role.HOLDER:
                plan.holder_email = email
            expiry = membership.invite_expires_at
            if membership.role != Role.STAFF and (expiry is None or expiry > timezone.now()):
                plan.member_count += 1
        grants = AccessGrant.objects.filter(entrance__property=self.property)
        for membership_id, entrance_id in grants.values_list("membership", "entrance"):
            self.granted_ids[membership_id].add(entrance_id)

    def index_row(self, unit_name: str, email: str, role_text: str) -> None:
        """Call this for every row before planning any, so that row order does not matter."""
        if email:
            role = ROLES_BY_KEY.get(fold_text(role_text), "") if role_text else ""
            self.emails_by_unit_and_role[unit_name.lower(), role].add(normalize_email(email))

    def list_new_units(self) -> list[Unit]:
        return [plan.unit for plan in self.plans.values() if plan.is_new]

    def add_unit(self, name: str) -> UnitPlan:
        if similar_name := self.names_by_number.get(strip_zeros(name.lower())):
            raise ValidationError(
                f"Is unit {name} the same as unit {similar_name}? "
                f"Spreadsheets drop zeros from numbers. {TEXT_FORMAT_HINT}"
            )
        self.names_by_number[strip_zeros(name.lower())] = name
        self.plans[name.lower()] = UnitPlan(Unit(property=self.property, name=name), is_new=True)
        return self.plans[name.lower()]

    def plan_entry(self, entry: RosterEntry) -> None:
        """Sets the entry's action. Raises ValidationError if the row breaks a rule."""
        if not entry.email and (entry.name or entry.role or entry.entrances):
            raise ValidationError(
                "The e-mail is empty. To add just the unit, clear the other cells."
            )
        known_plan = self.plans.get(entry.unit_name.lower())
        plan = known_plan or self.add_unit(entry.unit_name)
        entry.unit = plan.unit
        if not entry.email:
            entry.action = Action.NONE if known_plan else Action.ADD_UNIT
            return
        first_row_number = plan.row_numbers_by_email.setdefault(entry.email, entry.row_number)
        if first_row_number != entry.row_number:
            raise ValidationError(f"Row {first_row_number} already has this person in this unit.")
        if membership := plan.members_by_email.get(entry.email):
            self.plan_update(entry, membership)
        else:
            self.plan_invitation(entry, plan)

    def plan_update(self, entry: RosterEntry, membership: Membership) -> None:
        if entry.role not in ("", membership.role):
            raise ValidationError(
                f"This person's role in {entry.unit} is {membership.role}, not {entry.role}. "
                "To change a role, remove them first."
            )
        entry.membership, entry.role = membership, membership.role
        listed_ids = {entrance.id for entrance in entry.entrances or []}
        if listed_ids and listed_ids != self.granted_ids[membership.id]:
            entry.action = Action.UPDATE_ACCESS

    def plan_invitation(self, entry: RosterEntry, plan: UnitPlan) -> None:
        entry.role = entry.role or self.infer_role(plan)
        if entry.role == Role.HOLDER:
            if plan.holder_email:
                raise ValidationError(
                    f"{plan.unit} already has a holder, {plan.holder_email}. "
                    "Make this person household, or move the holder out first."
                )
            plan.holder_email = entry.email
        if entry.role == Role.HOUSEHOLD and not (
            self.has_holder(plan) or self.list_holder_candidates(plan)
        ):
            raise ValidationError(f"{plan.unit} has no holder. Give one person the role holder.")
        if entry.role != Role.STAFF:
            plan.member_count += 1
            if plan.member_count > MEMBER_LIMIT:
                raise ValidationError(f"{plan.unit} would have more than {MEMBER_LIMIT} members.")
        entry.action, entry.is_former_member = Action.INVITE, entry.email in plan.former_emails
        entry.entrances = entry.entrances or self.default_entrances

    def has_holder(self, plan: UnitPlan) -> bool:
        listed_holders = self.emails_by_unit_and_role[plan.unit.name.lower(), Role.HOLDER]
        return bool(plan.holder_email or listed_holders)

    def list_holder_candidates(self, plan: UnitPlan) -> set[str]:
        emails_without_role = self.emails_by_unit_and_role[plan.unit.name.lower(), ""]
        return emails_without_role - plan.members_by_email.keys()

    def infer_role(self, plan: UnitPlan) -> Role:
        unit_key = plan.unit.name.lower()
        is_holder_listed = any(
            plan.holder_email in self.emails_by_unit_and_role[unit_key, role]
            for role in ("", Role.HOLDER)
        )
        if plan.holder_email and not is_holder_listed:
            # A new tenant must not join the previous household and see its history.
            raise ValidationError(
                f"The holder of {plan.unit} is {plan.holder_email}. If this person lives with "
                "them, give them the role household. If they replace them, move the unit out first."
            )
        if self.has_holder(plan):
            return Role.HOUSEHOLD
        if len(self.list_holder_candidates(plan)) > 1:
            raise ValidationError(
                f"{plan.unit} has several people and no holder. "
                "In the Role column, write holder for one of them."
            )
        return Role.HOLDER
