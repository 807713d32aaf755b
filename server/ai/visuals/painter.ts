import type { Scene } from '@/core/scene/scene';

export interface Painter {
  isAiGenerated: boolean;
  /** Resolves to a PNG, JPEG or WebP image, which the caller validates. */
  paintScene(scene: Scene): Promise<Uint8Array>;
}
