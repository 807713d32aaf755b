import type { Materials } from '@/core/scene/drawing/materials';
import type { Palette } from '@/core/scene/drawing/palettes';
import type { Random } from '@/core/scene/random';
import type { Scene } from '@/core/scene/scene';

export interface DrawingContext {
  scene: Scene;
  palette: Palette;
  materials: Materials;
  random: Random;
}
