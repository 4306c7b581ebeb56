from typing import cast

from common.authentication import BearerAuthentication
from common.views import ApiView
from entrances.models import Entrance, SiteDevice, SiteDeviceKind


class PanelAuthentication(BearerAuthentication):
    scope = SiteDeviceKind.PANEL

    def find_credential(self, token_hash: str) -> SiteDevice | None:
        devices = SiteDevice.objects.select_related("entrance", "property")
        return devices.filter(token_hash=token_hash).first()


class GatewayAuthentication(BearerAuthentication):
    scope = SiteDeviceKind.GATEWAY

    def find_credential(self, token_hash: str) -> SiteDevice | None:
        return SiteDevice.objects.filter(token_hash=token_hash).first()


class PanelView(ApiView):
    authentication_classes = [PanelAuthentication]

    @property
    def panel(self) -> SiteDevice:
        return cast(SiteDevice, self.request.auth)

    @property
    def entrance(self) -> Entrance:
        return cast(Entrance, self.panel.entrance)


class GatewayView(ApiView):
    authentication_classes = [GatewayAuthentication]
    rate_limit_name = "gateway"

    @property
    def gateway(self) -> SiteDevice:
        return cast(SiteDevice, self.request.auth)
