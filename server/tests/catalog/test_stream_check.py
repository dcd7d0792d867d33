"""Every request in this module goes to a fixture on loopback."""

import asyncio
import contextlib
import threading
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
from sqlalchemy.orm import Session

from dinavani.catalog.stream_check import find_dead_streams
from dinavani.tables import StationRow
from tests.support.helpers import run_command
from tests.support.servers import serve_in_background

PLAYLIST = b"#EXTM3U\n#EXT-X-VERSION:3\n"


class StreamHandler(BaseHTTPRequestHandler):
    server: "StreamHost"

    def do_GET(self) -> None:
        match self.path.partition("?")[0]:
            case "/playlist":
                self.send_body(200, {"Content-Type": "application/vnd.apple.mpegurl"}, PLAYLIST)
            case "/redirect":
                self.send_body(302, {"Location": "/playlist"})
            case "/endless-audio":
                self.send_body(200, {"Content-Type": "audio/mpeg"})
                with contextlib.suppress(OSError):
                    while not self.server.is_closing.wait(0.01):
                        self.wfile.write(bytes(1024))
            case "/slow-playlist":
                self.server.record_slow_request()
                self.send_body(200, {}, PLAYLIST)
            case "/html":
                self.send_body(200, {"Content-Type": "text/html"}, b"<h1>Not in your region</h1>")
            case "/empty":
                self.send_body(200, {"Content-Type": "audio/mpegurl"})
            case "/stall":
                self.server.is_closing.wait()
            case "/drop":
                return
            case _:
                self.send_body(404, {})

    def send_body(self, status: int, headers: dict[str, str], body: bytes = b"") -> None:
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, format: str, *args: object) -> None:
        """Keep the request log out of the output under test."""


class StreamHost(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), StreamHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}"
        self.is_closing = threading.Event()
        self.peak_request_count = 0
        self._request_count = 0
        self._lock = threading.Lock()

    def record_slow_request(self) -> None:
        with self._lock:
            self._request_count += 1
            self.peak_request_count = max(self.peak_request_count, self._request_count)
        time.sleep(0.1)
        with self._lock:
            self._request_count -= 1


@pytest.fixture
def host(monkeypatch):
    monkeypatch.setenv("NO_PROXY", "127.0.0.1")
    host = StreamHost()
    with serve_in_background(host):
        yield host
        host.is_closing.set()


def check_paths(host, paths, concurrency=8, timeout_seconds=10) -> list[str]:
    urls = [host.base_url + path for path in paths]
    failures = asyncio.run(find_dead_streams(urls, concurrency, timeout_seconds, lambda: None))
    return list(failures.values())


def store_stations(engine, host, paths) -> None:
    with Session(engine) as session, session.begin():
        session.add_all(
            StationRow(
                id=f"air-{position}",
                position=position,
                name="Akashvani",
                language="hi",
                region="national",
                stream_url=host.base_url + path,
            )
            for position, path in enumerate(paths)
        )


@pytest.mark.parametrize("path", ["/playlist", "/redirect", "/endless-audio"])
def test_live_stream_is_not_reported(host, path):
    assert check_paths(host, [path]) == []


@pytest.mark.parametrize(
    ("path", "expected_reason"),
    [
        ("/missing", "HTTP 404"),
        ("/html", "neither a playlist nor media (text/html)"),
        ("/empty", "empty response"),
        ("/drop", "RemoteProtocolError"),
    ],
)
def test_dead_stream_is_reported_with_its_reason(host, path, expected_reason):
    [reason] = check_paths(host, [path])

    assert reason.startswith(expected_reason)


def test_stalled_stream_times_out(host):
    assert check_paths(host, ["/stall"], timeout_seconds=0.2) == ["no answer within 0.2 s"]


def test_concurrency_is_bounded(host):
    check_paths(host, [f"/slow-playlist?{index}" for index in range(12)], concurrency=3)

    assert 1 < host.peak_request_count <= 3


def test_command_lists_dead_entries_and_fails(engine, host):
    store_stations(engine, host, ["/playlist", "/missing"])

    result = run_command("check-streams")

    assert (result.exit_code, result.stdout) == (1, f"air-1\tHTTP 404\t{host.base_url}/missing\n")


def test_command_succeeds_when_every_stream_is_live(engine, host):
    store_stations(engine, host, ["/playlist"])

    assert run_command("check-streams").exit_code == 0


def test_command_shows_progress(engine, host):
    store_stations(engine, host, ["/playlist", "/redirect"])

    assert "2/2" in run_command("check-streams").stderr
