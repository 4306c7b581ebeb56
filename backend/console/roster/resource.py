from collections import Counter
from dataclasses import dataclass
from typing import Any

from import_export import fields, resources
from import_export.instance_loaders import BaseInstanceLoader
from tablib.core import Dataset

from console.roster import widgets
from console.roster.planning import Action, RosterEntry, RosterPlanner
from console.roster.table import ROW_FIELDS
from console.roster.writing import write_entries
from properties.models import Property


@dataclass(frozen=True)
class RowError:
    row_number: str
    unit_name: str
    email: str
    messages: list[str]


@dataclass(frozen=True)
class ImportReport:
    entries: list[RosterEntry]
    errors: list[RowError]
    new_unit_count: int

    def count_actions(self) -> Counter[Action]:
        return Counter(entry.action for entry in self.entries)

    def has_changes(self) -> bool:
        return any(entry.action != Action.NONE for entry in self.entries)


class RosterResource(resources.Resource):
    """One row makes a unit, user, tenancy, membership and grants, so there is no single model."""

    row_number = fields.Field("row_number", "row_number")
    unit = fields.Field("unit_name", "unit", widgets.UnitWidget("unit", 40))
    email = fields.Field("email", "email", widgets.EmailWidget("e-mail", 254))
    name = fields.Field("name", "name", widgets.TextWidget("name", 60))
    role = fields.Field("role", "role", widgets.RoleWidget())
    entrances = fields.Field("entrances", "entrances")
    unmapped_cell = fields.Field("unmapped_cell", "unmapped_cell", widgets.UnmappedCellWidget())

    class Meta:
        import_id_fields = ["row_number"]
        instance_loader_class = BaseInstanceLoader
        force_init_instance = True
        skip_diff = True
        use_bulk = True
        batch_size = None
        use_transactions = True

    def __init__(self, property: Property, is_preview: bool) -> None:
        super().__init__()
        self.property = property
        self.is_preview = is_preview
        self.planned_entries: list[RosterEntry] = []

    def before_import(self, dataset: Dataset, **kwargs: Any) -> None:
        if not self.is_preview:
            # The property's lock orders imports. The units' locks are those of `lock_unit`.
            Property.objects.select_for_update(no_key=True).get(id=self.property.id)
            list(self.property.units.select_for_update(no_key=True).order_by("id").values("id"))
        entrances = list(self.property.entrances.order_by("created_at"))
        self.fields["entrances"].widget = widgets.EntrancesWidget(entrances)
        self.planner = RosterPlanner(self.property, entrances)
        for row in dataset.dict:
            self.planner.index_row(widgets.unquote_unit(row["unit"]), row["email"], row["role"])

    def init_instance(self, row: Any = None) -> RosterEntry:
        return RosterEntry()

    def import_instance(self, instance: RosterEntry, row: Any, **kwargs: Any) -> None:
        super().import_instance(instance, row, **kwargs)
        self.planner.plan_entry(instance)
        self.planned_entries.append(instance)

    def bulk_create(
        self, using_transactions: bool, dry_run: bool, *args: Any, **kwargs: Any
    ) -> None:
        result = kwargs["result"]
        if not (dry_run or result.has_errors() or result.has_validation_errors()):
            write_entries(self.property, self.planner.list_new_units(), self.planned_entries)


def import_roster(property: Property, rows: list[list[str]], is_preview: bool) -> ImportReport:
    """Saves every row or, in a preview or if any row has an error, none."""
    resource = RosterResource(property, is_preview)
    result = resource.import_data(Dataset(*rows, headers=ROW_FIELDS), dry_run=is_preview)
    # import-export collects unexpected exceptions too. They are defects, not input errors.
    for error in [*result.base_errors, *(row.errors[0] for row in result.error_rows)]:
        raise error.error
    errors = []
    for invalid_row in result.invalid_rows:
        row_number, unit_name, email, *_ = rows[invalid_row.number - 1]
        errors.append(RowError(row_number, unit_name, email, invalid_row.error.messages))
    return ImportReport(resource.planned_entries, errors, len(resource.planner.list_new_units()))
