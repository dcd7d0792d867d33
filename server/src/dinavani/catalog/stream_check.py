"""Finds stream URLs that do not answer with a playlist or with media."""

import asyncio
from collections.abc import Callable

import httpx2

MEDIA_CONTENT_TYPES = ("audio/", "video/")
PLAYLIST_TAG = b"#EXTM3U"
PREFIX_BYTE_COUNT = 64


async def find_stream_failure(client: httpx2.AsyncClient, url: str) -> str | None:
    """Return why `url` is dead, or None. Reads only the start of the body, which may be endless."""
    async with client.stream("GET", url) as response:
        if not response.is_success:
            return f"HTTP {response.status_code}"
        prefix = await anext(response.aiter_bytes(PREFIX_BYTE_COUNT), b"")
    if not prefix:
        return "empty response"
    content_type = response.headers.get("content-type", "no content type")
    if PLAYLIST_TAG in prefix or content_type.startswith(MEDIA_CONTENT_TYPES):
        return None
    return f"neither a playlist nor media ({content_type})"


async def find_dead_streams(
    urls: list[str], concurrency: int, timeout_seconds: float, on_checked: Callable[[], object]
) -> dict[str, str]:
    """Return the reason for each dead URL, with at most `concurrency` requests in flight."""
    semaphore = asyncio.Semaphore(concurrency)

    async def check_stream(client: httpx2.AsyncClient, url: str) -> str | None:
        try:
            async with semaphore, asyncio.timeout(timeout_seconds):
                return await find_stream_failure(client, url)
        except TimeoutError:
            return f"no answer within {timeout_seconds:g} s"
        except (httpx2.HTTPError, httpx2.InvalidURL) as error:
            return f"{type(error).__name__}: {error}"
        finally:
            on_checked()

    limits = httpx2.Limits(max_connections=concurrency)
    async with httpx2.AsyncClient(follow_redirects=True, timeout=None, limits=limits) as client:
        failures = await asyncio.gather(*(check_stream(client, url) for url in urls))
    return {url: failure for url, failure in zip(urls, failures, strict=True) if failure}
