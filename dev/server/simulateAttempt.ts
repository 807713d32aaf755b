import { randomUUID } from 'node:crypto';

import { ANSWER_VALUES } from '@/core/answerScales';
import type { Item, TestPack } from '@/core/schemas/content';
import type { AttemptWithAnswers } from '@/core/schemas/records';
import { toDateTime } from '@/core/stamps';
import { clamp } from '@/core/statistics';
import { computeSha256 } from '@/server/hashing';

const TYPE_CODE = 'INFJ';
const ANSWER_INTERVAL_MS = 6000;
const POLE_PREFERENCE = 0.15;
const CATEGORY_SPREAD = 0.3;
const WELLBEING_SPREAD = 0.1;
const ITEM_SPREAD = 0.2;

interface Simulation {
  startMs: number;
  /** From 0 to 1: how favourably the respondent answers on scales that have a direction. */
  wellbeing?: number;
  /** Fewer than the test's item count leaves the attempt in progress. */
  answerCount?: number;
}

/** A deterministic value from −`spread` to `spread`. */
function getNoise(seed: string, spread: number): number {
  return (1 - (computeSha256(seed)[0] / 255) * 2) * spread;
}

/** From 0 to 1: where the respondent stands on the item's category or pole. */
function getTraitLevel(pack: TestPack, item: Item, wellbeing: number): number {
  if (item.pole) return 0.5 + (TYPE_CODE.includes(item.pole) ? POLE_PREFERENCE : -POLE_PREFERENCE);
  const direction = pack.categories.find(({ id }) => id === item.categoryId)?.direction;
  if (direction === 'neutral') return 0.55 + getNoise(item.categoryId, CATEGORY_SPREAD);
  const level = direction === 'higher-better' ? wellbeing : 1 - wellbeing;
  return level + getNoise(item.categoryId, WELLBEING_SPREAD);
}

function chooseValue(item: Item, level: number): number {
  const values = ANSWER_VALUES[item.scale].filter((value) => !item.support?.answers.includes(value));
  const isDescending = item.reverse !== (item.pair?.[0].pole === 'high');
  const position = clamp(isDescending ? 1 - level : level, 0, 1);
  return values[Math.round(position * (values.length - 1))];
}

/** The answers of a consistent respondent who gives no answer that raises a support flag. */
export function simulateAttempt(pack: TestPack, simulation: Simulation): AttemptWithAnswers {
  const { startMs, wellbeing = 0.7, answerCount = pack.items.length } = simulation;
  const id = randomUUID();
  const endMs = startMs + answerCount * ANSWER_INTERVAL_MS;
  const isCompleted = answerCount >= pack.items.length;
  return {
    attempt: {
      id,
      testId: pack.test.id,
      testVersion: pack.test.version,
      status: isCompleted ? 'completed' : 'in_progress',
      startedAt: toDateTime(startMs),
      completedAt: isCompleted ? toDateTime(endMs) : undefined,
      stamp: endMs,
    },
    answers: pack.items.slice(0, answerCount).map((item) => ({
      attemptId: id,
      itemId: item.id,
      value: chooseValue(item, getTraitLevel(pack, item, wellbeing) + getNoise(item.id, ITEM_SPREAD)),
      answeredAt: toDateTime(startMs + item.order * ANSWER_INTERVAL_MS),
    })),
  };
}
