from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts import serializers, services, tasks
from accounts.authentication import PhoneView
from accounts.models import User
from common.jobs import enqueue_on_commit
from common.rate_limits import enforce_rate_limit, get_client_address
from common.views import PublicView


class SignInCodeView(PublicView):
    rate_limit_name = "sign_in_client"

    @extend_schema(request=serializers.SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mails a sign-in code. The response is the same for unknown addresses."""
        body = self.parse_body(serializers.SignInCodeSerializer)
        enforce_rate_limit("sign_in_code_pair", (body["email"], get_client_address(request)))
        enforce_rate_limit("sign_in_code_address", body["email"])
        enqueue_on_commit(tasks.send_sign_in_code, body["email"], body.get("language"))
        return Response(status=204)


class VerificationView(PublicView):
    rate_limit_name = "sign_in_client"

    @extend_schema(
        request=serializers.VerificationSerializer, responses=serializers.SignInSerializer
    )
    def post(self, request: Request) -> Response:
        body = self.parse_body(serializers.VerificationSerializer)
        enforce_rate_limit("sign_in_attempt_pair", (body["email"], get_client_address(request)))
        if "code" in body:
            user = services.verify_sign_in_code(body["email"], body["code"])
        else:
            enforce_rate_limit("password_address", body["email"])
            user = services.verify_password(body["email"], body["password"])
        token = services.create_session(user, body["device_name"], body.get("platform", ""))
        return Response(serializers.SignInSerializer({"token": token, "user": user}).data)


class SignOutView(PhoneView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.revoke_sessions(self.user.sessions.filter(id=self.session.id))
        return Response(status=204)


class ProfileView(PhoneView):
    @extend_schema(responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.UserSerializer(self.user).data)

    @extend_schema(request=serializers.ProfileSerializer, responses=serializers.UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = self.parse_body(serializers.ProfileSerializer)
        User.objects.filter(id=self.user.id).update(**changes)
        self.user.refresh_from_db()
        return Response(serializers.UserSerializer(self.user).data)


class PasswordView(PhoneView):
    @extend_schema(request=serializers.PasswordSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        password = self.parse_body(serializers.PasswordSerializer)["password"]
        enforce_rate_limit("password_address", self.user.email)
        services.change_password(self.user, password)
        return Response(status=204)


class SessionListView(PhoneView):
    @extend_schema(responses=serializers.SessionSerializer(many=True))
    def get(self, request: Request) -> Response:
        sessions = self.user.sessions.order_by("-last_seen_at")
        context = {"session": self.session}
        return Response(serializers.SessionSerializer(sessions, many=True, context=context).data)


class SessionView(PhoneView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        sessions = self.user.sessions.filter(id=id)
        if not sessions:
            raise Http404
        services.revoke_sessions(sessions)
        return Response(status=204)
