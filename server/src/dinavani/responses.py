"""Cacheable JSON responses: gzip, ETag and 304."""

import gzip
import hashlib
import re
from dataclasses import dataclass

from fastapi import Request, Response

# RFC 9110, section 12.5.3: a weight of zero refuses the coding.
GZIP_CODING = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)


@dataclass(frozen=True)
class EncodedJson:
    body: bytes
    gzip_body: bytes
    opaque_tag: str


def encode_json(body: bytes) -> EncodedJson:
    """Compress and hash `body`. The result depends on `body` alone, so all workers agree."""
    return EncodedJson(
        body=body,
        gzip_body=gzip.compress(body, compresslevel=6, mtime=0),
        opaque_tag=f'"{hashlib.sha256(body).hexdigest()[:32]}"',
    )


def build_cacheable_response(
    request: Request, content: EncodedJson, cache_control: str
) -> Response:
    headers = {
        # The ETag is weak because both content codings share it.
        "ETag": f"W/{content.opaque_tag}",
        "Cache-Control": cache_control,
        "Vary": "Accept-Encoding",
        # CORSMiddleware sets this only for a request with an Origin header, but a CDN that
        # ignores `Vary: Origin` gives browsers the copy that it fetched for a phone.
        "Access-Control-Allow-Origin": "*",
    }
    if_none_match = request.headers.get("if-none-match", "")
    if content.opaque_tag in if_none_match or if_none_match == "*":
        return Response(status_code=304, headers=headers)
    if GZIP_CODING.search(request.headers.get("accept-encoding", "")):
        headers["Content-Encoding"] = "gzip"
        return Response(content.gzip_body, media_type="application/json", headers=headers)
    return Response(content.body, media_type="application/json", headers=headers)
