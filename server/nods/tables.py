"""The base class and column types of all tables."""

from typing import Any

from sqlalchemy import CheckConstraint, DateTime
from sqlmodel import SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ck": "%(table_name)s_%(constraint_name)s_check",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
}

# Typed as Any because SQLModel annotates `sa_type` as a class but also takes an instance.
TIMESTAMP: Any = DateTime(timezone=True)


class Table(SQLModel):
    """Tables declare no relationships, so flush a new row before adding one that refers to it."""


def build_choice_constraint(column_name: str, values: tuple[str, ...]) -> CheckConstraint:
    quoted_values = ", ".join(f"'{value}'" for value in values)
    return CheckConstraint(f"{column_name} IN ({quoted_values})", name=column_name)
