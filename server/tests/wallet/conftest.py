import pytest

from dev.certificates import write_certificate_chain
from nods.wallet.signing import load_pass_signer
from tests.wallet.helpers import build_wallet_settings


@pytest.fixture(scope="session")
def certificate_chain(tmp_path_factory):
    return write_certificate_chain(tmp_path_factory.mktemp("certificates"))


@pytest.fixture(scope="session")
def pass_signer(certificate_chain):
    return load_pass_signer(build_wallet_settings(certificate_chain))


@pytest.fixture
def enable_signing(api, pass_signer, monkeypatch):
    monkeypatch.setattr(api.client.app.state, "pass_signer", pass_signer)
