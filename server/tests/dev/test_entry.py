import os
import signal
import socket
import subprocess
import sys
from types import SimpleNamespace

import psutil
import pytest
import uvicorn
from fastapi.testclient import TestClient

from dev.app import build_dev_settings, create_dev_app, get_public_host
from dev.server import DevServer
from tests.helpers import SERVER_DIRECTORY


@pytest.fixture(scope="module")
def dev_client(database_url, tmp_path_factory):
    settings = build_dev_settings(
        database_url,
        default_public_url="http://192.168.1.20:8000",
        certificate_directory=tmp_path_factory.mktemp("certificates"),
    )
    return TestClient(create_dev_app(settings))


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:51234", True),
        ("http://192.168.1.20:8081", True),
        ("http://localhost.example.com", False),
    ],
)
def test_only_origins_on_this_machine_are_allowed(dev_client, origin, is_allowed):
    response = dev_client.get("/healthz", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_production_app_has_no_control_route(api):
    assert api.client.get("/dev/mailbox").status_code == 404


def test_public_host_skips_loopback_and_virtual_interfaces(monkeypatch):
    addresses = {"lo": "127.0.0.1", "docker0": "172.17.0.1", "en0": "192.168.1.20"}
    entries = {
        name: [SimpleNamespace(family=socket.AF_INET, address=address)]
        for name, address in addresses.items()
    }
    monkeypatch.setattr(psutil, "net_if_addrs", lambda: entries)
    monkeypatch.setattr(
        psutil, "net_if_stats", lambda: dict.fromkeys(addresses, SimpleNamespace(isup=True))
    )

    assert get_public_host("0.0.0.0") == "192.168.1.20"


def test_unreachable_database_is_reported_in_one_line(tmp_path):
    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": f"postgresql:///nods?host={tmp_path}"},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "PostgreSQL" in line


def test_repeated_sigint_keeps_the_shutdown_graceful():
    server = DevServer(uvicorn.Config(app=None, log_config=None))

    server.handle_exit(signal.SIGINT, None)
    server.handle_exit(signal.SIGINT, None)

    assert (server.should_exit, server.force_exit) == (True, False)
