"""Groups and their memberships."""
