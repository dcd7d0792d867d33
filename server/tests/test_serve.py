import socket
import subprocess
import sys

import httpx2

from tests.support.helpers import wait_until

CLIENT_MARKER = "reader-marker"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_healthy(client: httpx2.Client) -> bool:
    try:
        return client.get("/health").is_success
    except httpx2.ConnectError:
        return False


def test_requests_are_not_logged(seeded_engine):
    port = find_free_port()
    command = [sys.executable, "-m", "dinavani", "serve", "--port", str(port)]
    server = subprocess.Popen(command, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True)
    try:
        with httpx2.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
            wait_until(lambda: is_healthy(client))
            client.get(f"/stations?{CLIENT_MARKER}", headers={"User-Agent": CLIENT_MARKER})
    finally:
        server.terminate()
        log, _ = server.communicate()

    assert "Application startup complete" in log
    assert CLIENT_MARKER not in log
