import { createGlowGradient, type Paint } from '@/core/scene/drawing/drawing';
import { mixColors, type Palette } from '@/core/scene/drawing/palettes';
import type { Light } from '@/core/scene/scene';

type Surface = 'white' | 'stone' | 'wood' | 'red' | 'leaf' | 'grass' | 'cliff';

export type Material =
  | Surface
  | `${Surface}Shade`
  | 'leafHighlight'
  | 'grassHighlight'
  | 'gold'
  | 'lilac'
  | 'sand'
  | 'slate'
  | 'cascade'
  | 'silhouette'
  | 'pine'
  | 'shadow'
  | 'ripple'
  | 'ember'
  | 'lamp'
  | 'spark'
  | 'glow';

export type Materials = Record<Material, Paint>;

/** How far the ambient colour replaces a surface's own colour. */
const AMBIENT_STRENGTHS: Record<Light, number> = {
  dawn: 0.08,
  day: 0.02,
  sunset: 0.13,
  dusk: 0.17,
  night: 0.2,
};

/** The paint of each material under the scene's light. Flames and lamps keep their own colour. */
export function getMaterials(palette: Palette, light: Light): Materials {
  const ambientStrength = AMBIENT_STRENGTHS[light];
  const pine = mixColors(palette.nearLand, palette.shadow, 0.62);
  const applyLight = (color: string): string =>
    mixColors(mixColors(color, palette.horizon, 0.12), palette.nearLand, ambientStrength);
  const applyShade = (color: string): string => mixColors(color, pine, 0.38 + ambientStrength * 0.7);
  const cliff = mixColors('#B0A098', palette.nearLand, 0.4 + ambientStrength);

  return {
    white: mixColors('#FFFDF8', palette.horizon, ambientStrength * 0.7),
    whiteShade: mixColors('#E6E8F2', palette.nearLand, 0.26 + ambientStrength * 0.5),
    stone: applyLight('#EADFD0'),
    stoneShade: applyShade('#B8AEB0'),
    wood: applyLight('#E4A968'),
    woodShade: applyShade('#94522E'),
    red: applyLight('#EE5D4C'),
    redShade: applyShade('#D8423E'),
    leaf: applyLight(palette.foliage),
    leafShade: applyShade(mixColors(palette.foliage, palette.nearLand, 0.25)),
    leafHighlight: applyLight(mixColors(palette.foliage, '#FFF6C8', 0.5)),
    grass: mixColors(palette.meadow, palette.nearLand, 0.16),
    grassHighlight: mixColors(palette.meadow, palette.horizon, 0.22),
    grassShade: mixColors(palette.meadow, pine, 0.5),
    cliff,
    cliffShade: mixColors(cliff, palette.shadow, 0.48),
    gold: applyLight('#FFC844'),
    lilac: applyLight('#8F7CF0'),
    sand: applyLight('#FFEDC4'),
    slate: applyLight('#7F93B4'),
    cascade: applyLight('#B4E0F0'),
    silhouette: light === 'night' ? palette.sun : palette.shadow,
    pine,
    shadow: palette.shadow,
    ripple: mixColors(palette.horizon, palette.sun, 0.6),
    ember: '#FF7A36',
    lamp: '#FFCF5C',
    spark: '#FFF8DC',
    glow: createGlowGradient('lamp-glow', '#FFD27A', 0.7 + ambientStrength),
  };
}
