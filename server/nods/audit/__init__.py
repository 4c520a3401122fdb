"""Recomputes the ledger from history: `python -m nods.audit`."""
