import pytest
from cryptography.hazmat.primitives import serialization

from dev.certificates import TEAM_IDENTIFIER, issue_certificate
from nods.wallet.signing import load_pass_signer
from tests.wallet.helpers import build_wallet_settings


def write_key(path, private_key, encryption):
    pem = serialization.Encoding.PEM
    path.write_bytes(private_key.private_bytes(pem, serialization.PrivateFormat.PKCS8, encryption))
    return path


def test_partial_configuration_is_rejected(certificate_chain):
    settings = build_wallet_settings(certificate_chain, wallet_key_path=None)

    with pytest.raises(ValueError, match="Set all or none"):
        load_pass_signer(settings)


def test_wrong_intermediate_is_rejected(certificate_chain):
    settings = build_wallet_settings(
        certificate_chain, wallet_intermediate_path=certificate_chain.root_certificate
    )

    with pytest.raises(ValueError, match="WALLET_INTERMEDIATE_PATH"):
        load_pass_signer(settings)


def test_key_of_another_certificate_is_rejected(certificate_chain, tmp_path):
    other_key = issue_certificate({}, issuer=None, is_authority=False).private_key
    key_path = write_key(tmp_path / "key.pem", other_key, serialization.NoEncryption())

    with pytest.raises(ValueError, match="WALLET_KEY_PATH"):
        load_pass_signer(build_wallet_settings(certificate_chain, wallet_key_path=key_path))


def test_encrypted_key_is_opened_with_its_password(certificate_chain, pass_signer, tmp_path):
    encryption = serialization.BestAvailableEncryption(b"passphrase")
    key_path = write_key(tmp_path / "key.pem", pass_signer.private_key, encryption)
    settings = build_wallet_settings(
        certificate_chain, wallet_key_path=key_path, wallet_key_password="passphrase"
    )

    assert load_pass_signer(settings).team_identifier == TEAM_IDENTIFIER
