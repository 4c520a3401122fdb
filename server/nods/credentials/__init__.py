"""Device credentials, for biometric sign-in."""
