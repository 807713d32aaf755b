import { create } from 'zustand';

import type { Result } from '@/core/schemas/records';

/** Passes the result of buildProvisionalResult from the runner to the preloaded Result screen. */
export const useProvisionalResultStore = create<{ result?: Result }>(() => ({}));
