from dataclasses import dataclass
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import pkcs7
from cryptography.x509.oid import NameOID

from nods.settings import Settings


@dataclass(frozen=True)
class PassSigner:
    certificate: x509.Certificate
    private_key: rsa.RSAPrivateKey
    intermediate_certificate: x509.Certificate
    pass_type_identifier: str
    team_identifier: str

    def sign_manifest(self, manifest: bytes) -> bytes:
        """Return a detached DER PKCS#7 signature, which includes the signing time."""
        options = [pkcs7.PKCS7Options.DetachedSignature, pkcs7.PKCS7Options.Binary]
        return (
            pkcs7.PKCS7SignatureBuilder()
            .set_data(manifest)
            .add_signer(self.certificate, self.private_key, hashes.SHA256())
            .add_certificate(self.intermediate_certificate)
            .sign(serialization.Encoding.DER, options)
        )


def read_certificate(path: Path) -> x509.Certificate:
    try:
        return x509.load_pem_x509_certificate(path.read_bytes())
    except ValueError as error:
        raise ValueError(f"{path} is not a PEM certificate") from error


def get_subject_attribute(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> str:
    attributes = certificate.subject.get_attributes_for_oid(oid)
    if not attributes:
        raise ValueError(
            "WALLET_CERTIFICATE_PATH is not a Pass Type ID certificate: "
            f"its subject is {certificate.subject.rfc4514_string()!r}"
        )
    return str(attributes[0].value)


def load_pass_signer(settings: Settings) -> PassSigner | None:
    """Return None if signing is not configured, and raise ValueError if it is misconfigured."""
    certificate_path = settings.wallet_certificate_path
    key_path = settings.wallet_key_path
    intermediate_path = settings.wallet_intermediate_path
    if not (certificate_path or key_path or intermediate_path):
        return None
    if not (certificate_path and key_path and intermediate_path):
        raise ValueError(
            "Set all or none of WALLET_CERTIFICATE_PATH, WALLET_KEY_PATH "
            "and WALLET_INTERMEDIATE_PATH"
        )

    certificate = read_certificate(certificate_path)
    intermediate_certificate = read_certificate(intermediate_path)
    if certificate.issuer != intermediate_certificate.subject:
        raise ValueError(f"WALLET_INTERMEDIATE_PATH={intermediate_path} is not the issuer")

    password = settings.wallet_key_password
    private_key = serialization.load_pem_private_key(
        key_path.read_bytes(), password.get_secret_value().encode() if password else None
    )
    if (
        not isinstance(private_key, rsa.RSAPrivateKey)
        or private_key.public_key() != certificate.public_key()
    ):
        raise ValueError(f"WALLET_KEY_PATH={key_path} is not the certificate's RSA key")

    return PassSigner(
        certificate=certificate,
        private_key=private_key,
        intermediate_certificate=intermediate_certificate,
        pass_type_identifier=get_subject_attribute(certificate, NameOID.USER_ID),
        team_identifier=get_subject_attribute(certificate, NameOID.ORGANIZATIONAL_UNIT_NAME),
    )
