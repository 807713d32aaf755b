import { useState } from 'react';

import type { Result } from '@/core/schemas/records';

interface AiLabel {
  isAiPainting: boolean;
  /** For the ResultPicture that the label describes. */
  onPaintingLoad: () => void;
}

/** The drawing shows until a model's painting has loaded, and must not be labelled as AI. */
export function useAiLabel({ isAiGenerated = false }: Result): AiLabel {
  const [isPaintingLoaded, setIsPaintingLoaded] = useState(false);
  return { isAiPainting: isAiGenerated && isPaintingLoaded, onPaintingLoad: () => setIsPaintingLoaded(true) };
}
