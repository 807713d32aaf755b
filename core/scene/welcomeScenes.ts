import type { Scene } from '@/core/scene/scene';

const DAY_SCENE: Scene = {
  land: 'peaks',
  water: 'still',
  sky: 'clear',
  light: 'day',
  palette: 'blue',
  motifs: [],
};

/** The same lake by day and by night, keyed by colour scheme. */
export const WELCOME_SCENES: { light: Scene; dark: Scene } = {
  light: DAY_SCENE,
  dark: { ...DAY_SCENE, light: 'night' },
};
