import { createRequiredContext } from '@/lib/context/create-required-context';

import type { Colors } from './colors';

export const [ColorsContext, useColors] = createRequiredContext<Colors>('ColorsContext');
