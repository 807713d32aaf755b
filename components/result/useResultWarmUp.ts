import { useEffect } from 'react';

import { DURATIONS_MS } from '@/constants/metrics';
import { ANSWER_VALUES } from '@/core/answerScales';
import { getLeadingScales } from '@/core/ranking';
import { composeScene } from '@/core/scene/composeScene';
import { drawScene } from '@/core/scene/drawScene';
import { getBandCue } from '@/core/sceneCues';
import type { TestPack } from '@/core/schemas/content';
import { scoreAnswers } from '@/core/scoring';

/** Scores placeholder answers and draws their scene, only to load and compile that code. */
function runWarmUp(pack: TestPack): void {
  const values = pack.items.map(({ scale }) => ANSWER_VALUES[scale][0]);
  const [{ category, band }] = getLeadingScales(pack, scoreAnswers(pack, values).scores);
  drawScene(composeScene({ area: pack.test.areaId, cues: [getBandCue(category, band)] }));
}

/** Moves first-use costs out of the Result's first frame, to the time spent reading the last item. */
export function useResultWarmUp(pack: TestPack, itemIndex: number): void {
  const isLastItem = itemIndex === pack.items.length - 1;
  useEffect(() => {
    if (!isLastItem) return;
    const timer = setTimeout(() => runWarmUp(pack), DURATIONS_MS.fill);
    return () => clearTimeout(timer);
  }, [pack, isLastItem]);
}
