import { useColors } from '@/lib/theme/use-colors';

/** The shadow of anything that floats over the content. */
export function useFloatingShadow(): { boxShadow: string } {
  return { boxShadow: `0 6px 16px ${useColors().shadow}` };
}
