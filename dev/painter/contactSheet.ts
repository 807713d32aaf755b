import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { loadContent } from '@/content/build/loadContent';
import type { AreaId } from '@/core/areas';
import type { MotifId } from '@/core/motifs';
import { composeScene } from '@/core/scene/composeScene';
import { FRAME_HEIGHT, FRAME_WIDTH } from '@/core/scene/drawing/drawing';
import { drawScene } from '@/core/scene/drawScene';
import type { Scene } from '@/core/scene/scene';
import { formatDrawingSvg } from '@/dev/painter/svgMarkup';
import { watercolorPainter } from '@/dev/painter/watercolorPainter';
import { composeTypeScene } from '@/server/ai/visuals/requestedScene';
import { exitWithError } from '@/server/exitWithError';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');
const COLUMN_COUNT = 4;
const GAP = 20;
const CELL_WIDTH = FRAME_WIDTH + GAP;
const CELL_HEIGHT = FRAME_HEIGHT + GAP * 2;

const AREA_EXAMPLES: { caption: string; area: AreaId; motifIds: MotifId[]; isDifficult?: boolean }[] = [
  { caption: 'Mental', area: 'mental', motifIds: ['jetty', 'birds'] },
  { caption: 'Social', area: 'social', motifIds: ['bridge', 'campfire', 'birds'] },
  { caption: 'Career', area: 'career', motifIds: ['path', 'windmill'] },
  { caption: 'Personality', area: 'personality', motifIds: ['balloon', 'waterfall', 'tree'] },
  { caption: 'Family and love', area: 'family_love', motifIds: ['swans', 'tree', 'cabin'] },
  { caption: 'Positive', area: 'positive', motifIds: ['wildflowers', 'birds', 'boat'] },
  {
    caption: 'Mental, a difficult result',
    area: 'mental',
    motifIds: ['cabin', 'lantern'],
    isDifficult: true,
  },
  {
    caption: 'Social, a difficult result',
    area: 'social',
    motifIds: ['lantern', 'stepping-stones'],
    isDifficult: true,
  },
];

function listExamples(): { caption: string; scene: Scene }[] {
  const portraits = loadContent().packs.flatMap(({ test }) => test.types);
  return [
    ...portraits.map((portrait) => ({
      caption: `${portrait.code} · ${portrait.name}`,
      scene: composeTypeScene(portrait),
    })),
    ...AREA_EXAMPLES.map(({ caption, area, motifIds, isDifficult = false }) => {
      const cues = motifIds.map((motifId) => ({ label: caption, motifs: [motifId], isDifficult }));
      return { caption, scene: composeScene({ area, cues }) };
    }),
  ];
}

async function writeContactSheet(
  fileName: string,
  renderScene: (scene: Scene) => Promise<Uint8Array>,
): Promise<void> {
  const examples = listExamples();
  const overlays: OverlayOptions[] = [];
  for (const [index, { caption, scene }] of examples.entries()) {
    const left = GAP + (index % COLUMN_COUNT) * CELL_WIDTH;
    const top = GAP + Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
    overlays.push(
      {
        input: await sharp(await renderScene(scene))
          .resize(FRAME_WIDTH)
          .png()
          .toBuffer(),
        left,
        top,
      },
      { input: { text: { text: caption, font: 'sans 15', rgba: true } }, left, top: top + FRAME_HEIGHT + 8 },
    );
  }
  const width = GAP + COLUMN_COUNT * CELL_WIDTH;
  const height = GAP + Math.ceil(examples.length / COLUMN_COUNT) * CELL_HEIGHT;
  await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(overlays)
    .webp({ quality: 88, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function main(): Promise<void> {
  await writeContactSheet('scenes-drawn.webp', async (scene) =>
    Buffer.from(formatDrawingSvg(drawScene(scene), 1)),
  );
  await writeContactSheet('scenes-painted.webp', watercolorPainter.paintScene);
}

main().catch(exitWithError);
