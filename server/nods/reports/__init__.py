"""Reports of gifts, requests and members."""
