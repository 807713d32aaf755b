import starterJson from '@/assets/content/starter.json';
import type { Catalogue, TestPack } from '@/core/schemas/content';

/** Written and validated by `content bundle`, so that a first launch works offline. */
export const STARTER_CONTENT = starterJson as { catalogue: Catalogue; pack: TestPack };
