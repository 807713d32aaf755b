import type { MotifId } from '@/core/motifs';
import { CABIN, LIGHTHOUSE, WINDMILL } from '@/core/scene/motifs/buildings';
import { BRIDGE, JETTY, STEPPING_STONES } from '@/core/scene/motifs/crossings';
import { PATH, WATERFALL } from '@/core/scene/motifs/hillsides';
import { CAIRN, CAMPFIRE, LANTERN } from '@/core/scene/motifs/landmarks';
import type { MotifArt } from '@/core/scene/motifs/motifArt';
import { REEDS, TREE, WILDFLOWERS } from '@/core/scene/motifs/plants';
import { BALLOON, BOAT } from '@/core/scene/motifs/vessels';
import { BIRDS, HERON, SWANS } from '@/core/scene/motifs/wildlife';

export const MOTIF_ARTS: Record<MotifId, MotifArt> = {
  lantern: LANTERN,
  bridge: BRIDGE,
  path: PATH,
  birds: BIRDS,
  boat: BOAT,
  cabin: CABIN,
  campfire: CAMPFIRE,
  lighthouse: LIGHTHOUSE,
  tree: TREE,
  wildflowers: WILDFLOWERS,
  cairn: CAIRN,
  jetty: JETTY,
  waterfall: WATERFALL,
  'stepping-stones': STEPPING_STONES,
  swans: SWANS,
  reeds: REEDS,
  balloon: BALLOON,
  heron: HERON,
  windmill: WINDMILL,
};
