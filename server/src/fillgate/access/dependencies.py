"""Security dependencies. Every route except sign-in and health takes one of the actor aliases."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fillgate.access.actor import Actor
from fillgate.access.models import Role
from fillgate.access.service import authenticate_token
from fillgate.core.database import SessionDep
from fillgate.core.errors import ForbiddenError, UnauthenticatedError
from fillgate.core.settings import SettingsDep

ACCESS_VERSION_HEADER = "Fillgate-Access-Version"

CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_role(*roles: Role) -> Callable[..., Awaitable[Actor]]:
    """Return a dependency that authenticates the request and admits only `roles`."""

    async def get_actor(
        session: SessionDep, settings: SettingsDep, credentials: CredentialsDep, response: Response
    ) -> Actor:
        if credentials is None:
            raise UnauthenticatedError("Authorization header with a bearer token is missing")
        actor = await authenticate_token(session, settings, credentials.credentials)
        if actor.role not in roles:
            raise ForbiddenError(f"role={actor.role} is not one of: {', '.join(roles)}")
        response.headers[ACCESS_VERSION_HEADER] = str(actor.access_version)
        return actor

    return get_actor


AnyActor = Annotated[Actor, Depends(require_role(*Role))]
AdminActor = Annotated[Actor, Depends(require_role(Role.ADMIN))]
RegistrarActor = Annotated[Actor, Depends(require_role(Role.REGISTRAR))]
InchargeActor = Annotated[Actor, Depends(require_role(Role.INCHARGE))]
EntryActor = Annotated[Actor, Depends(require_role(Role.ENTRY))]
FillerActor = Annotated[Actor, Depends(require_role(Role.FILLER))]
AdminOrRegistrarActor = Annotated[Actor, Depends(require_role(Role.ADMIN, Role.REGISTRAR))]
AdminOrInchargeActor = Annotated[Actor, Depends(require_role(Role.ADMIN, Role.INCHARGE))]
ReceiptReaderActor = Annotated[Actor, Depends(require_role(Role.ADMIN, Role.INCHARGE, Role.FILLER))]
