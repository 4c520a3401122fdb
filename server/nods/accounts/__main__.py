"""Deletes a user's account on the operator's behalf, exactly as `DELETE /me` does."""

import asyncio
import sys
from argparse import ArgumentParser
from uuid import UUID

from nods.accounts.deletion import delete_account
from nods.clock import SystemClock
from nods.database import Database
from nods.settings import DatabaseSettings
from nods.users.models import User


async def delete_user(user_id: UUID) -> bool:
    """Return False if no account has `user_id`."""
    database = Database(DatabaseSettings())
    try:
        async with database.open_transaction(has_timeout=False) as session:
            user = await session.get(User, user_id)
            if user is None or user.deleted_at is not None:
                return False
            await delete_account(session, user_id=user_id, now=SystemClock().now())
            return True
    finally:
        await database.close()


def main(arguments: list[str]) -> int:
    parser = ArgumentParser(prog="python -m nods.accounts", description=__doc__)
    parser.add_argument("--delete", type=UUID, required=True, metavar="USER_ID", dest="user_id")
    user_id = parser.parse_args(arguments).user_id
    if not asyncio.run(delete_user(user_id)):
        print(f"No account has user_id={user_id}", file=sys.stderr)
        return 1
    print(f"Deleted the account with user_id={user_id}")
    return 0


if __name__ == "__main__":
    sys.exit(main(sys.argv[1:]))
