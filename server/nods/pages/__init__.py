"""HTML pages and app-link files."""
