"""The leaderboard and weekly titles."""
