import type { MotifId } from '@/core/motifs';
import { getMotifIds } from '@/core/scene/scene';
import type { Land, Light, PaletteId, Scene, Sky, Water } from '@/core/scene/scene';

const LAND_PHRASES: Record<Land, string> = {
  peaks: 'jagged snow-capped peaks',
  fells: 'broad, weathered fells',
  hills: 'soft rolling hills',
  mesas: 'stepped, flat-topped crags',
  spires: 'tall limestone pinnacles',
  summit: 'one great snow-capped mountain',
};

const WATER_PHRASES: Record<Water, string> = {
  still: 'a small, mirror-still mountain lake',
  rippled: 'a small mountain lake rippled by a breeze',
  cove: 'a calm lake cove, sheltered by wooded slopes and an overhanging leafy bough',
};

const SKY_PHRASES: Record<Sky, string> = {
  clear: 'a clear, open sky',
  streaks: 'long, thin streaks of cloud',
  clouds: 'banks of billowing cloud',
  halo: 'a wide, soft halo in the sky',
  ribbons: 'flowing ribbons of light across the sky',
  rays: 'gentle shafts of light reaching up the sky',
};

const LIGHT_PHRASES: Record<Light, string> = {
  dawn: 'A warm sunrise in the valley',
  day: 'Bright, fresh daylight',
  sunset: 'A large, low golden sun',
  dusk: 'A glowing twilight with a crescent moon',
  night: 'A luminous starry night with a full moon',
};

const PALETTE_PHRASES: Record<PaletteId, string> = {
  teal: 'turquoise, sea green and cream',
  amber: 'amber, burnt sienna and apricot',
  blue: 'cobalt, ultramarine and pale gold',
  violet: 'violet, lavender and peach',
  rose: 'rose madder, plum and blush pink',
  green: 'sap green, viridian and warm yellow',
};

const MOTIF_PHRASES: Record<MotifId, string> = {
  lantern: 'a glowing lantern on a curved post',
  bridge: 'an arched stone footbridge',
  path: 'a pale path winding up a hill',
  birds: 'a small flock of birds in flight',
  boat: 'a little red boat with white sails',
  cabin: 'a log cabin with lit windows',
  campfire: 'a bright campfire on the shore',
  lighthouse: 'a red and white lighthouse',
  tree: 'a broad old tree with a rope swing',
  wildflowers: 'a drift of lupins, daisies and poppies',
  cairn: 'a cairn of smooth balanced stones',
  jetty: 'a wooden jetty with a bench',
  waterfall: 'a waterfall pouring off a mossy cliff',
  'stepping-stones': 'stepping stones curving across the water',
  swans: 'two swans facing each other',
  reeds: 'tall reeds bending in the shallows',
  balloon: 'a striped hot-air balloon',
  heron: 'a heron standing in the shallows',
  windmill: 'a red windmill with white sails',
};

/**
 * Built from fixed phrases only, so it holds no band label. It stays under 1,000 characters and has no
 * vertical bar or angle bracket, which some model servers parse.
 */
export function buildImagePrompt(scene: Scene): string {
  const [mainMotif, ...otherMotifs] = getMotifIds(scene).map((motifId) => MOTIF_PHRASES[motifId]);
  return [
    `A luminous watercolour landscape of ${WATER_PHRASES[scene.water]}, below ${LAND_PHRASES[scene.land]} fading into mist.`,
    `The focal point is ${mainMotif}, with ${otherMotifs.join(' and ')} nearby.`,
    `${LIGHT_PHRASES[scene.light]}, and ${SKY_PHRASES[scene.sky]}.`,
    `A limited palette of ${PALETTE_PHRASES[scene.palette]}.`,
    'Wide eye-level view, the shoreline just below centre, every subject in the middle third of the height and mirrored in the water.',
    'Transparent layered washes, wet-in-wet blooms, crisp dried edges and granulating pigment on cold-pressed paper, painted to the edges.',
    'Serene, kind and hopeful, like a fine picture book. Unpeopled, unsigned and free of lettering.',
  ].join(' ');
}
