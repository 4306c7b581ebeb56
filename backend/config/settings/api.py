"""Settings of the HTTP API: framework, OpenAPI file and limits."""

import environ

REST_FRAMEWORK = {
    "DEFAULT_RENDERER_CLASSES": ["common.parsers.JsonRenderer"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JsonParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.parsers.JsonNegotiation",
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": ["common.authentication.HasCredential"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    # An error can quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Lintel API",
    "VERSION": "1",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "COMPONENT_SPLIT_REQUEST": True,
    "GET_LIB_DOC_EXCLUDES": "common.schema.list_undocumented_classes",
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "common.schema.add_error_responses",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
    "ENUM_NAME_OVERRIDES": {
        "ApnsEnvironment": "push.models.ApnsEnvironment",
        "CallStatus": "calls.models.CallStatus",
        "CancelReason": "calls.models.CancelReason",
        "CommandOutcome": "entrances.models.CommandOutcome",
        "DeletionStatus": "privacy.models.DeletionStatus",
        "EntranceType": "entrances.models.EntranceType",
        "ErrorCode": "common.errors.ErrorCode",
        "HistoryResult": "history.models.HistoryResult",
        "HistoryType": "history.models.HistoryType",
        "Language": "common.languages.Language",
        "Locale": "accounts.models.Locale",
        "MembershipStatus": "properties.models.MembershipStatus",
        "PanelCallStatus": "calls.state.PanelCallStatus",
        "PassKind": "passes.models.PassKind",
        "PassStatus": "passes.models.PassStatus",
        "ReplyPreset": "calls.models.ReplyPreset",
        "SignalKind": "calls.media.SignalKind",
        "SiteDeviceKind": "entrances.models.SiteDeviceKind",
        "UnlockResult": "entrances.serializers.FINAL_RESULT_CHOICES",
        "UnlockSource": "entrances.models.UnlockSource",
        "VisitorMessagePreset": "calls.models.VisitorMessagePreset",
    },
}

# The first pattern that matches the request path applies.
MAX_BODY_BYTES = [
    (r"/api/v1/panel/calls/[^/]+/snapshot$", 512 * 1024),
    (r"/console/", 6 * 1024 * 1024),
    (r"", 64 * 1024),
]

MAX_STREAMS_PER_ACCOUNT = 20

# In the notation of the limits package. The RATE_LIMITS variable overrides entries, as JSON.
RATE_LIMITS: dict[str, str] = {
    "credential": "600/minute",
    "gateway": "6000/minute",
    "media": "2000/minute",
    "anonymous_client": "600/minute",
    "sign_in_client": "60/10 minutes",
    # A pair is an e-mail address and a client address. One client cannot spend an address's limit.
    "sign_in_code_pair": "5/15 minutes;10/day",
    "sign_in_code_address": "30/day",
    "sign_in_attempt_pair": "15/15 minutes;50/day",
    "password_address": "100/day",
    "pairing_client": "20/10 minutes",
    "call_unit": "6/minute;40/hour",
    "call_reply": "10/minute",
    "visitor_message_unit": "5/hour",
    "invitation_user": "20/day",
    "test_ring_session": "5/minute",
    "pass_creation_user": "100/hour",
    "entry_panel": "60/minute",
    "console_reset_address": "5/15 minutes;20/day",
    "console_sign_in_address": "10/15 minutes",
    **environ.Env().json("RATE_LIMITS", default={}),
}
