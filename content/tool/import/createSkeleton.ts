import { MAX_SCALE_KEY_LENGTH } from '@/content/build/sourceSchemas';
import { getNormalizedWords } from '@/content/build/words';
import { estimateMinutes } from '@/content/tool/estimateMinutes';
import type { ItemSheet } from '@/content/tool/import/readItemSheet';

const BAND_IDS = ['low', 'middle', 'high'];

const ANSWER_DEFAULTS = {
  likert5: { labels: '["Never", "Rarely", "Sometimes", "Often", "Almost always"]', bandEdges: [1, 2.5, 3.5] },
  pair: { labels: '[]', bandEdges: [0, 0.3, 0.7] },
};

function toScaleKey(scaleName: string): string {
  const key = getNormalizedWords(scaleName)
    .join('-')
    .normalize('NFD')
    .replace(/[^a-z0-9-]/g, '');
  return (/^[a-z]/.test(key) ? key : `scale-${key}`).slice(0, MAX_SCALE_KEY_LENGTH);
}

function formatBand(id: string, from: number): string {
  return `      - id: ${id}
        from: ${from}
        label: ""
        meaning: ""
        motifs: ["", ""]
        insight:
          title: ""
          body: ""
        action:
          title: ""
          body: ""
          goal: { title: "", category: "", perWeek: 2 }
`;
}

function formatScale(key: string, name: string, bandEdges: number[]): string {
  return `  - key: ${key}
    name: ${JSON.stringify(name)}
    description: ""
    direction: ""
    bands:
${BAND_IDS.map((id, index) => formatBand(id, bandEdges[index])).join('')}`;
}

/**
 * A test with the sheet's scales and no items yet. Whatever an editor must write is left empty,
 * which is a structural problem, so that a skeleton can never be published by accident.
 */
export function createSkeleton(testId: string, { rows }: ItemSheet): string {
  const typedNames = rows.map(({ item }) => item.scale).filter(Boolean);
  const scaleNames = typedNames.length > 0 ? typedNames : ['Total'];
  const namesByKey = new Map(scaleNames.map((name) => [toScaleKey(name), name]));
  const answerScale = rows.some(({ item }) => item.pair) ? 'pair' : 'likert5';
  const { labels, bandEdges } = ANSWER_DEFAULTS[answerScale];

  return `id: ${testId}
version: 1
revision: 1
title: ""
area: ""
access: premium
icon: ""
minutes: ${estimateMinutes(rows.length)}
scoring: mean
lead: ${namesByKey.has('total') ? 'total' : 'standout'}
purpose: ""
audience: ""
instructions: ""
prompt: ""
answers:
  scale: ${answerScale}
  labels: ${labels}

evidence:
  level: ""
  model: ""
  measures: ""
  origin: ""
  licence: ""
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - ""
  sources:
    - citation: ""
      url: ""

scales:
${[...namesByKey].map(([key, name]) => formatScale(key, name, bandEdges)).join('')}
items: []
`;
}
