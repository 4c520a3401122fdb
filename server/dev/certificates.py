"""A temporary certificate chain, structured like Apple's, for development and tests.

Apple Wallet rejects passes signed with it, since it does not end in Apple's root.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.x509.oid import NameOID

PASS_TYPE_IDENTIFIER = "pass.example.nods"
TEAM_IDENTIFIER = "NODSDEV000"


@dataclass(frozen=True)
class KeyPair:
    certificate: x509.Certificate
    private_key: rsa.RSAPrivateKey


@dataclass(frozen=True)
class CertificateChainPaths:
    root_certificate: Path
    intermediate_certificate: Path
    certificate: Path
    key: Path


def issue_certificate(
    attributes: dict[x509.ObjectIdentifier, str], *, issuer: KeyPair | None, is_authority: bool
) -> KeyPair:
    """Issue a certificate for a new key. It is self-signed if `issuer` is None."""
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    subject = x509.Name([x509.NameAttribute(oid, value) for oid, value in attributes.items()])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .sign(issuer.private_key if issuer else private_key, hashes.SHA256())
    )
    return KeyPair(certificate, private_key)


def write_certificate_chain(output_directory: Path) -> CertificateChainPaths:
    root = issue_certificate({NameOID.COMMON_NAME: "Nods Dev Root"}, issuer=None, is_authority=True)
    intermediate = issue_certificate(
        {NameOID.COMMON_NAME: "Nods Dev Intermediate"}, issuer=root, is_authority=True
    )
    signer = issue_certificate(
        {
            NameOID.USER_ID: PASS_TYPE_IDENTIFIER,
            NameOID.COMMON_NAME: f"Pass Type ID: {PASS_TYPE_IDENTIFIER}",
            NameOID.ORGANIZATIONAL_UNIT_NAME: TEAM_IDENTIFIER,
        },
        issuer=intermediate,
        is_authority=False,
    )

    paths = CertificateChainPaths(
        root_certificate=output_directory / "root.pem",
        intermediate_certificate=output_directory / "intermediate.pem",
        certificate=output_directory / "certificate.pem",
        key=output_directory / "key.pem",
    )
    pem = serialization.Encoding.PEM
    paths.root_certificate.write_bytes(root.certificate.public_bytes(pem))
    paths.intermediate_certificate.write_bytes(intermediate.certificate.public_bytes(pem))
    paths.certificate.write_bytes(signer.certificate.public_bytes(pem))
    paths.key.write_bytes(
        signer.private_key.private_bytes(
            pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
        )
    )
    return paths
