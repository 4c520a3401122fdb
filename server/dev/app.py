"""The production app with fakes injected, plus CORS and the control routes."""

import os
import re
import socket
from ipaddress import ip_address
from pathlib import Path
from urllib.parse import urlsplit

import psutil
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.certificates import write_certificate_chain
from dev.control import router as control_router
from dev.fakes import FakeClock, FakePushGateway, PrintingMailer
from nods.app import create_app
from nods.settings import Settings

# Constant, so that sessions survive a restart of the development server.
DEV_SECRET_KEY = "nods-development-only-4f81c7a95be3d206"
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")
VIRTUAL_INTERFACE_PREFIXES = ("br-", "bridge", "docker", "tun", "utun", "vbox", "veth", "vi", "vm")


def get_public_host(bind_host: str) -> str:
    """Return a host that clients can reach: for 0.0.0.0, this machine's local network address."""
    if bind_host != "0.0.0.0":
        return "localhost" if bind_host == "127.0.0.1" else bind_host
    interface_stats = psutil.net_if_stats()
    lan_addresses = (
        str(entry.address)
        for name, entries in psutil.net_if_addrs().items()
        if interface_stats[name].isup and not name.startswith(VIRTUAL_INTERFACE_PREFIXES)
        for entry in entries
        if entry.family == socket.AF_INET
        and not ip_address(entry.address).is_loopback
        and not ip_address(entry.address).is_link_local
    )
    return next(lan_addresses, "localhost")


def build_dev_settings(
    database_url: str, *, default_public_url: str, certificate_directory: Path
) -> Settings:
    chain = write_certificate_chain(certificate_directory)
    return Settings(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        public_url=os.environ.get("PUBLIC_URL") or default_public_url,
        log_level=os.environ.get("LOG_LEVEL") or "WARNING",
        smtp_host="localhost",
        mail_from="Nods <hello@nods.example>",
        wallet_certificate_path=chain.certificate,
        wallet_key_path=chain.key,
        wallet_intermediate_path=chain.intermediate_certificate,
    )


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(
        settings, clock=FakeClock(), mailer=PrintingMailer(), push_gateway=FakePushGateway()
    )
    app.include_router(control_router)
    origin_hosts = (*LOOPBACK_HOSTS, str(urlsplit(settings.public_url).hostname))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=rf"http://({'|'.join(map(re.escape, origin_hosts))})(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
