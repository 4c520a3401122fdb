from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from nods.auth.sessions import Caller, check_session, decode_token
from nods.context import READ_METHODS, DbSession, get_app_context
from nods.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def identify_caller(request: Request, credentials: BearerCredentials) -> Caller:
    """Decode the bearer token. The caller's session row remains to be checked."""
    if credentials is None:
        raise UnauthorizedError
    secret_key = get_app_context(request.app).settings.secret_key.get_secret_value()
    return decode_token(credentials.credentials, secret_key)


def limit_write_rate(request: Request, caller: Caller) -> None:
    """Call after the session check, so that a revoked token cannot exhaust its user's limit."""
    if request.method not in READ_METHODS:
        context = get_app_context(request.app)
        context.write_rate_limiter.record_write(caller.user_id, context.clock.now())


async def get_caller(
    request: Request, credentials: BearerCredentials, session: DbSession
) -> Caller:
    caller = await identify_caller(request, credentials)
    await check_session(session, caller=caller, now=get_app_context(request.app).clock.now())
    limit_write_rate(request, caller)
    return caller


async def get_detached_caller(request: Request, credentials: BearerCredentials) -> Caller:
    async with get_app_context(request.app).database.open_read_session() as session:
        return await get_caller(request, credentials, session)


async def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or its /64 network, which one IPv6 subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((int(address), 64), strict=False))
    return str(address)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
# Holds no connection afterwards, for routes that do slow work and open their own sessions.
DetachedCaller = Annotated[Caller, Depends(get_detached_caller)]
# The token may be expired or revoked: the route must check the session in its first statement.
UncheckedCaller = Annotated[Caller, Depends(identify_caller)]
ClientAddress = Annotated[str, Depends(get_client_address)]
