"""The signed-in user's profile and account deletion."""
