"""Email-code sign-in and sessions."""
