const PROBE_TIMEOUT_MS = 10_000;

/** Uses GET, as many stream servers refuse HEAD, and aborts before the endless body. */
export async function probeStream(streamUrl: string): Promise<number | null> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(streamUrl, { signal: abortController.signal });
    return response.status;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
    abortController.abort();
  }
}
