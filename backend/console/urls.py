from django.contrib.admin.views.autocomplete import AutocompleteJsonView
from django.contrib.auth.views import LogoutView
from django.db.models import Model
from django.urls import include, path, re_path
from django.views.decorators.cache import never_cache

from console import accounts, managers, overview
from console.entry_log import views as entry_log
from console.models import ChangeRecord, Gateway, Panel
from console.roster import views as roster
from console.site import View, apply_console_policy, site
from entrances.models import Entrance
from passes.models import Pass
from privacy.models import DeletionRequest
from properties.models import Membership, Property, Unit

# Django's and Unfold's templates reverse URLs in this namespace.
app_name = "admin"

PUBLIC_ROUTES: list[tuple[str, View, str]] = [
    ("login/", accounts.SignInView.as_view(), "login"),
    ("logout/", LogoutView.as_view(), "logout"),
    ("password/reset/", accounts.request_password_reset, "password_reset"),
    (
        "password/reset/<uidb64>/<token>/",
        accounts.PasswordChoiceView.as_view(),
        "password_reset_confirm",
    ),
]

MANAGER_ROUTES: list[tuple[str, View, str]] = [
    ("", overview.show_overview, "index"),
    ("password/", accounts.PasswordChangeView.as_view(), "password_change"),
    ("autocomplete/", AutocompleteJsonView.as_view(admin_site=site), "autocomplete"),
    ("managers/", managers.show_managers, "managers"),
    ("managers/<uuid:object_id>/remove/", managers.confirm_manager_removal, "manager_remove"),
    ("entries/", entry_log.show_entry_log, "entry_log"),
    ("entries/export/", entry_log.export_entry_log, "entry_export"),
    ("entries/<uuid:object_id>/snapshot/", entry_log.show_snapshot, "snapshot"),
    ("roster/", roster.preview_roster, "roster"),
    ("roster/confirm/", roster.confirm_roster, "roster_confirm"),
    ("roster/template.csv", roster.download_csv_template, "roster_csv_template"),
    ("roster/template.xlsx", roster.download_xlsx_template, "roster_xlsx_template"),
]

MODELS_BY_PREFIX: dict[str, type[Model]] = {
    "properties/": Property,
    "units/": Unit,
    "members/": Membership,
    "entrances/": Entrance,
    "panels/": Panel,
    "gateways/": Gateway,
    "passes/": Pass,
    "changes/": ChangeRecord,
    "deletions/": DeletionRequest,
}

urlpatterns = [
    *(
        path(route, apply_console_policy(never_cache(view)), name=name)
        for route, view, name in PUBLIC_ROUTES
    ),
    *(path(route, site.admin_view(view), name=name) for route, view, name in MANAGER_ROUTES),
    *(
        path(prefix, include(site.get_model_admin(model).urls))
        for prefix, model in MODELS_BY_PREFIX.items()
    ),
    re_path(r"^.+/$", site.admin_view(overview.show_not_found)),
]
