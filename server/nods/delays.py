from math import ceil


def format_delay(seconds: int) -> str:
    """Return the delay for an error message, rounded up to its largest unit."""
    if seconds <= 60:
        count, unit = seconds, "second"
    elif seconds <= 3600:
        count, unit = ceil(seconds / 60), "minute"
    else:
        count, unit = ceil(seconds / 3600), "hour"
    return f"{count} {unit}" if count == 1 else f"{count} {unit}s"
