"""Group settings, roles, departures and deletion."""
