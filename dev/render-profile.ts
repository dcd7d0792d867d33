import type { ProfilerOnRenderCallback } from 'react';

declare global {
  /** The total render time since launch, which `npm run bench:renders` reads. */
  var totalRenderMs: number | undefined;
}

export const recordRender: ProfilerOnRenderCallback = (_id, _phase, actualDurationMs) => {
  globalThis.totalRenderMs = (globalThis.totalRenderMs ?? 0) + actualDurationMs;
};
