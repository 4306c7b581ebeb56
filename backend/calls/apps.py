from django.apps import AppConfig


class CallsConfig(AppConfig):
    name = "calls"

    def ready(self) -> None:
        from accounts.services import session_revoked
        from calls.services import end_session_calls

        session_revoked.connect(end_session_calls)
