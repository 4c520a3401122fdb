from uuid import UUID

from pydantic import Field

from nods.schemas import Schema


class DeviceCredentialResponse(Schema):
    id: UUID = Field(description="Revokes the credential without a biometric prompt.")
    credential: str = Field(description="The secret. It is returned only once.")


class VerifyDeviceCredentialBody(Schema):
    credential: str = Field(max_length=128)


class RevokeDeviceCredentialBody(Schema):
    id: UUID
