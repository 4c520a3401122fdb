"""Email-code sign-in, sessions and device credentials."""
