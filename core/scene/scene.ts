import type { MotifId } from '@/core/motifs';

export type Land = 'peaks' | 'fells' | 'hills' | 'mesas' | 'spires' | 'summit';
export type Water = 'still' | 'rippled' | 'cove';
export type Sky = 'clear' | 'streaks' | 'clouds' | 'halo' | 'ribbons' | 'rays';
export type Light = 'dawn' | 'day' | 'sunset' | 'dusk' | 'night';
export type PaletteId = 'teal' | 'amber' | 'blue' | 'violet' | 'rose' | 'green';

export interface SceneMotif {
  motif: MotifId;
  /** The band label or type trait that the motif stands for. It never affects the picture. */
  trait: string;
}

export interface Scene {
  land: Land;
  water: Water;
  sky: Sky;
  light: Light;
  palette: PaletteId;
  /** Most prominent first. */
  motifs: SceneMotif[];
}

export function getMotifIds({ motifs }: Pick<Scene, 'motifs'>): MotifId[] {
  return motifs.map(({ motif }) => motif);
}

/** Scenes with the same key look the same and share one painting. */
export function getSceneKey(scene: Scene): string {
  return [scene.land, scene.water, scene.sky, scene.light, scene.palette, ...getMotifIds(scene)].join('/');
}

export function isMoonlit(light: Light): boolean {
  return light === 'dusk' || light === 'night';
}
