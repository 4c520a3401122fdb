"""User records, tiers and the public view of a person."""
