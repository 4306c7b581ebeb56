import pytest

from passes.tests.wallet_keys import generate_wallet_settings
from push.models import Device
from testing import factories


@pytest.fixture
def gate(building, gateway, holder):
    """A second entrance in the holder's grant."""
    gate = factories.create_entrance(building, "Main gate", gateway=gateway.credential)
    holder.membership.grants.create(entrance=gate)
    return gate


@pytest.fixture
def gate_panel(building, gate):
    return factories.pair_device(building, "panel", gate)


@pytest.fixture
def list_holder_pushes(holder, push_sender):
    Device.objects.filter(session=holder.credential).update(push_token="holder-token")
    return lambda: push_sender.list_payloads("holder-token")


@pytest.fixture(scope="session")
def wallet_settings():
    return generate_wallet_settings()


@pytest.fixture
def wallet_keys(settings, wallet_settings):
    for name, value in wallet_settings.items():
        setattr(settings, name, value)
