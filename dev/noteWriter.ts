import { randomUUID } from 'node:crypto';

import { MAX_NOTE_LENGTH } from '@/core/limits';
import { createRandom, pickOption, type Random } from '@/core/scene/random';
import { type Finding, mayNeedSupport, type NoteSource } from '@/server/ai/notes/noteSource';
import type { NoteWriter } from '@/server/ai/notes/noteWriter';

const FOCUS_CANDIDATE_COUNT = 4;

const OPENINGS = [
  'One result stands out',
  'Here is a result worth a second look',
  'A good place to begin is this result',
  'This note starts from one of your results',
];
const TRANSITIONS = [
  'Set that beside another result',
  'There is more to the picture',
  'Your answers also showed this',
];
const STEP_INTRODUCTIONS = [
  'Here is one thing to try this week.',
  'A small step is enough for now.',
  'If you do one thing with this note, let it be this.',
  'You could start here.',
];
const DEFAULT_STEP = 'Notice one moment when this shows up, and write down what helped.';
const CLOSINGS = [
  'Keep what fits, and leave the rest.',
  'Go at your own pace.',
  'See what you notice, and be kind about it.',
  'You know your life best, so bend this to suit it.',
];
const SUPPORT_CLOSINGS = [
  'Whatever is weighing on you, you don’t have to carry it alone.',
  'Asking for support is a good step, whenever you are ready.',
];

function describeFinding(introduction: string, { label, meaning }: Finding): string {
  return `${introduction}: ‘${label}’. ${meaning}`;
}

export function composeNote(source: NoteSource, random: Random): string {
  const { findings, portrait } = source;
  const focus = mayNeedSupport(source)
    ? findings[0]
    : pickOption(findings.slice(0, FOCUS_CANDIDATE_COUNT), random);
  const otherFindings = findings.filter((finding) => finding !== focus);
  const opening = describeFinding(pickOption(OPENINGS, random), focus);
  const step = `${pickOption(STEP_INTRODUCTIONS, random)} ${focus.action ?? DEFAULT_STEP}`;
  const closing = pickOption(mayNeedSupport(source) ? SUPPORT_CLOSINGS : CLOSINGS, random);
  const optionalParagraphs = [
    focus.insight,
    otherFindings.length > 0 &&
      describeFinding(pickOption(TRANSITIONS, random), pickOption(otherFindings, random)),
    portrait &&
      `Your type, ${portrait.name}, may shape how you go about it. ${pickOption(portrait.strengths, random)}`,
  ].filter(Boolean);

  const formatNote = (): string => [opening, ...optionalParagraphs, step, closing].join('\n\n');
  while (formatNote().length > MAX_NOTE_LENGTH && optionalParagraphs.length > 0) optionalParagraphs.pop();
  return formatNote();
}

/** Stands in for a text model, by arranging the packs' own text differently each time. */
export const templateNoteWriter: NoteWriter = {
  isAiGenerated: false,
  writeNote: async (source) => composeNote(source, createRandom(randomUUID())),
};
