"""The append-only history of gifts and allowances, and the rules that produce it."""
