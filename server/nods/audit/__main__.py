"""Exits with 0 if the ledger at DATABASE_URL is consistent, 1 if not, and 2 if it cannot tell."""

import sys

import psycopg
from pydantic import ValidationError

from nods.audit.checks import CHECKS, find_mismatches
from nods.settings import DatabaseSettings


def main() -> int:
    try:
        mismatches = find_mismatches(DatabaseSettings().database_url)
    except ValidationError:
        print("Audit could not run: DATABASE_URL must be a postgresql:// URL", file=sys.stderr)
        return 2
    except psycopg.Error as error:
        print(f"Audit could not run: {error}", file=sys.stderr)
        return 2
    for mismatch in mismatches:
        print(mismatch)
    outcome = "failed" if mismatches else "passed"
    print(f"Audit {outcome}: check_count={len(CHECKS)} mismatch_count={len(mismatches)}")
    return 1 if mismatches else 0


if __name__ == "__main__":
    sys.exit(main())
