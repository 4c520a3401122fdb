from fastapi import FastAPI

from nods.settings import Settings


def install_operations(app: FastAPI, settings: Settings) -> None:
    """Configure logging and add the ASGI middleware."""
