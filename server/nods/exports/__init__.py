"""CSV export of a group's feed."""
