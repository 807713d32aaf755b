import { parse } from 'papaparse';

import { toAttemptWithAnswers, type StoredAttempt } from '@/core/attempts';
import { buildPersonalExport, listScoreRows, type ExportSource } from '@/core/personalExport';
import { buildResult } from '@/core/results';
import type { AiNote, Goal } from '@/core/schemas/records';
import { formatCsv } from '@/lib/csv';
import { createPack } from '@/test/core/createPack';

const DATE_TIME = '2027-01-07T10:00:00.000Z';
const STAMP = Date.parse(DATE_TIME);

const pack = createPack({
  test: { title: 'Calm', version: 1, answerOptions: [{ value: 4, label: 'Often' }] },
  items: [{ text: 'I rest well.' }],
});
const attempt: StoredAttempt = {
  id: 'attempt',
  testId: 't',
  testVersion: 1,
  status: 'completed',
  startedAt: DATE_TIME,
  completedAt: DATE_TIME,
  stamp: STAMP,
  answers: { 1: [4, STAMP] },
};

function buildExport(source: Partial<ExportSource>) {
  const emptyTables = { attempts: [], results: [], shortProgress: [], goals: [], checkIns: [], notes: [] };
  return buildPersonalExport({ user: undefined, packs: [pack], ...emptyTables, ...source }, STAMP);
}

function roundTripCell(cell: string | number) {
  return parse<{ cell: string }>(formatCsv([{ cell, other: 1 }]), { header: true }).data[0].cell;
}

describe('buildPersonalExport', () => {
  test('an answer carries its question and label', () => {
    expect(buildExport({ attempts: [attempt] }).attempts[0].answers).toEqual([
      { itemId: 't.1', question: 'I rest well.', value: 4, label: 'Often', answeredAt: DATE_TIME },
    ]);
  });

  test('an answer to another version of the test carries no wording', () => {
    expect(buildExport({ attempts: [{ ...attempt, testVersion: 2 }] }).attempts[0].answers).toEqual([
      { itemId: 't.1', value: 4, answeredAt: DATE_TIME },
    ]);
  });

  test('a deleted goal is omitted with its check-ins', () => {
    const goals = [
      { id: 'kept', deleted: false },
      { id: 'removed', deleted: true },
    ] as Goal[];
    const exported = buildExport({
      goals,
      checkIns: goals.map(({ id }) => ({
        id: `${id}.2027`,
        goalId: id,
        days: { '2027-01-07': [true, STAMP] },
      })),
    });
    expect(exported.goals).toEqual([goals[0]]);
    expect(exported.checkIns).toEqual([{ goalId: 'kept', date: '2027-01-07', done: true }]);
  });

  test('a deleted note is omitted', () => {
    const notes = [
      { id: 'kept', deleted: false },
      { id: 'removed', deleted: true },
    ] as AiNote[];
    expect(buildExport({ notes }).notes).toEqual([notes[0]]);
  });

  test('a completed Short carries its completion time', () => {
    const { shortProgress } = buildExport({
      shortProgress: [{ id: 'result', completed: { short: [true, STAMP] } }],
    });
    expect(shortProgress).toEqual([{ shortId: 'short', resultId: 'result', completedAt: DATE_TIME }]);
  });
});

describe('the scores CSV', () => {
  test('has a byte order mark, a header and a row for each scale', () => {
    const result = buildResult(pack, toAttemptWithAnswers(attempt));
    expect(formatCsv(listScoreRows([result])).split('\r\n')).toEqual([
      '\uFEFFcompleted_at,test,test_version,area,type_code,scale,score,min_score,max_score,percent_of_scale,band,percentile',
      `${DATE_TIME},Calm,1,mental,,t.a,4,1,5,75,t.a band 0,`,
    ]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])('escapes the formula %j', (text) => {
    expect(roundTripCell(text)).toBe(`'${text}`);
  });

  test('keeps a negative number numeric', () => {
    expect(roundTripCell(-12)).toBe('-12');
  });

  test('keeps quotes, commas and line breaks', () => {
    expect(roundTripCell('Parent–child, "close"\nbond')).toBe('Parent–child, "close"\nbond');
  });
});
