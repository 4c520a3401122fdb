"""The Nods API server."""
