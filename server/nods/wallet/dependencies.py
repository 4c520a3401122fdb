from typing import Annotated

from fastapi import Depends, Request

from nods.errors import NotFoundError
from nods.wallet.signing import PassSigner


async def find_pass_signer(request: Request) -> PassSigner | None:
    signer: PassSigner | None = request.app.state.pass_signer
    return signer


OptionalSigner = Annotated[PassSigner | None, Depends(find_pass_signer)]


async def get_pass_signer(signer: OptionalSigner) -> PassSigner:
    if signer is None:
        raise NotFoundError("Wallet passes aren’t set up on this server.", code="wallet_not_set_up")
    return signer


Signer = Annotated[PassSigner, Depends(get_pass_signer)]
