import { AREA_IDS } from '@/core/areas';
import { MAX_BAND_LABEL_COUNT } from '@/core/limits';
import { createNoteInput, findCurrentNote, listNoteFlags, listNotes } from '@/core/notes';
import { buildResult } from '@/core/results';
import { aiRequestSchema } from '@/core/schemas/ai';
import type { AiNote } from '@/core/schemas/records';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import { getContent, getPack } from '@/test/support/packs';
import { simulateFlaggedResult } from '@/test/support/simulateResult';

function createResult(testId: string, { day = 1, answerValue }: { day?: number; answerValue?: number } = {}) {
  const pack = getPack(testId);
  const { attempt, answers } = simulateAttempt(pack, { startMs: Date.UTC(2025, 0, day) });
  return buildResult(pack, {
    attempt,
    answers: answers.map((answer) => ({ ...answer, value: answerValue ?? answer.value })),
  });
}

function listAreaPacks(areaId: string) {
  return getContent().packs.filter(({ test }) => test.areaId === areaId);
}

function createNote(id: string, changes: Partial<AiNote>): AiNote {
  return {
    id,
    areaId: 'social',
    resultIds: [],
    text: 'Text.',
    isAiGenerated: true,
    createdAt: '2025-01-01T00:00:00.000Z',
    saved: true,
    stamp: 1,
    deleted: false,
    ...changes,
  };
}

describe('createNoteInput', () => {
  test('is undefined for an area without a result', () => {
    expect(createNoteInput('career', [createResult('type')])).toBeUndefined();
  });

  test('uses only the latest result of a test', () => {
    const olderResult = createResult('anxiety', { day: 1, answerValue: 3 });
    const latestResult = createResult('anxiety', { day: 2, answerValue: 0 });
    expect(createNoteInput('mental', [olderResult, latestResult])).toEqual({
      request: { area: 'mental', bandLabels: [latestResult.scores[0].band] },
      resultIds: [latestResult.id],
    });
  });

  test('adds the type code, but not the type’s bands, to another area', () => {
    const [typeResult, anxietyResult] = [createResult('type'), createResult('anxiety')];
    expect(createNoteInput('mental', [typeResult, anxietyResult])?.request).toEqual({
      area: 'mental',
      bandLabels: [anxietyResult.scores[0].band],
      typeCode: typeResult.typeCode,
    });
  });

  test('puts a flagged band before those of newer results', () => {
    const flaggedResult = createResult('anxiety', { day: 1, answerValue: 3 });
    const input = createNoteInput('mental', [createResult('sleep', { day: 2 }), flaggedResult]);
    expect(input?.request.bandLabels[0]).toBe(flaggedResult.scores[0].band);
  });

  test('sends no band of another scale after an answer of fear', () => {
    const results = [createResult('relationship-check-up'), simulateFlaggedResult('couple-coping')];
    expect(createNoteInput('family_love', results)?.request.bandLabels).toEqual([
      'Sometimes met with an edge',
    ]);
  });

  test('keeps the leading band of every result at the label limit', () => {
    const results = listAreaPacks('career').map(({ test }) => createResult(test.id));
    const bandLabels = createNoteInput('career', results)?.request.bandLabels;
    expect(bandLabels).toHaveLength(MAX_BAND_LABEL_COUNT);
    expect(bandLabels).toEqual(expect.arrayContaining(results.map(({ sceneCues }) => sceneCues[0].label)));
  });

  test.each(AREA_IDS)('sends only published labels after every %s test', (areaId) => {
    const packs = listAreaPacks(areaId);
    const publishedLabels = packs
      .flatMap(({ categories }) => categories)
      .flatMap(({ bands }) => bands.map(({ label }) => label));
    const results = packs.map(({ test }) => createResult(test.id));
    const { bandLabels } = aiRequestSchema.parse(createNoteInput(areaId, results)?.request);
    expect(publishedLabels).toEqual(expect.arrayContaining(bandLabels));
  });
});

describe('listNoteFlags', () => {
  const flaggedResult = simulateFlaggedResult('depression');

  test('includes a flag that was raised in the area after the note was written', () => {
    const note = createNote('older', { areaId: 'mental' });
    expect(listNoteFlags([note], [flaggedResult])).toEqual(flaggedResult.supportFlags);
  });

  test('includes a flag of the note’s own result after an unflagged retake', () => {
    const note = createNote('flagged', { areaId: 'mental', resultIds: [flaggedResult.id] });
    const retake = createResult('depression', { answerValue: 0 });
    expect(listNoteFlags([note], [flaggedResult, retake])).toEqual(flaggedResult.supportFlags);
  });

  test('omits the flags of other areas', () => {
    expect(listNoteFlags([createNote('career', { areaId: 'career' })], [flaggedResult])).toEqual([]);
  });
});

test('listNotes omits tombstones', () => {
  expect(listNotes({ deleted: createNote('deleted', { deleted: true }) })).toEqual([]);
});

test('an unsaved note is current even when a saved note has a later date', () => {
  const notes = [
    createNote('saved', { createdAt: '2026-01-01T00:00:00.000Z' }),
    createNote('unsaved', { saved: false }),
  ];
  expect(findCurrentNote(notes, 'social')?.id).toBe('unsaved');
});
