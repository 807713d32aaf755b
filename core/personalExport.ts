import { getAnswerOptions } from '@/core/answerScales';
import { toAttemptWithAnswers, type StoredAttempt } from '@/core/attempts';
import type { CheckInYear } from '@/core/checkIns';
import { getItemOrder } from '@/core/ids';
import { sortNewestFirst } from '@/core/results';
import type { TestPack } from '@/core/schemas/content';
import type {
  AiNote,
  Answer,
  Attempt,
  CheckIn,
  Goal,
  Result,
  ShortProgress,
  User,
} from '@/core/schemas/records';
import type { ResultShortProgress } from '@/core/shorts';
import { toDateTime } from '@/core/stamps';

const EXPORT_FORMAT_VERSION = 1;

/** One owner's records as the device stores them, including tombstones. */
export interface ExportSource {
  user: User | undefined;
  attempts: StoredAttempt[];
  results: Result[];
  shortProgress: ResultShortProgress[];
  goals: Goal[];
  checkIns: CheckInYear[];
  notes: AiNote[];
  /** The packs on the device, which supply the wording of answers. */
  packs: TestPack[];
}

/** The wording is present when the device has the version of the test that was answered. */
interface ExportedAnswer extends Omit<Answer, 'attemptId'> {
  question?: string;
  label?: string;
}

interface ExportedAttempt extends Attempt {
  answers: ExportedAnswer[];
}

export interface PersonalExport {
  format: typeof EXPORT_FORMAT_VERSION;
  exportedAt: string;
  user: User | undefined;
  results: Result[];
  attempts: ExportedAttempt[];
  shortProgress: ShortProgress[];
  goals: Goal[];
  checkIns: Omit<CheckIn, 'stamp'>[];
  notes: AiNote[];
}

function toExportedAnswer({ itemId, value, answeredAt }: Answer, pack: TestPack | undefined): ExportedAnswer {
  const item = pack?.items[getItemOrder(itemId) - 1];
  const label = item && getAnswerOptions(pack.test, item).find((option) => option.value === value)?.label;
  return { itemId, question: item?.text, value, label, answeredAt };
}

function toExportedAttempt(storedAttempt: StoredAttempt, packs: TestPack[]): ExportedAttempt {
  const { attempt, answers } = toAttemptWithAnswers(storedAttempt);
  const pack = packs.find(({ test }) => test.id === attempt.testId && test.version === attempt.testVersion);
  return { ...attempt, answers: answers.map((answer) => toExportedAnswer(answer, pack)) };
}

function listShortProgress({ id: resultId, completed }: ResultShortProgress): ShortProgress[] {
  return Object.entries(completed).map(([shortId, [, stamp]]) => ({
    shortId,
    resultId,
    completedAt: toDateTime(stamp),
  }));
}

function listCheckIns({ goalId, days }: CheckInYear): PersonalExport['checkIns'] {
  return Object.entries(days).map(([date, [done]]) => ({ goalId, date, done }));
}

export function buildPersonalExport(source: ExportSource, nowMs: number): PersonalExport {
  const goals = source.goals.filter(({ deleted }) => !deleted);
  const goalIds = new Set(goals.map(({ id }) => id));
  return {
    format: EXPORT_FORMAT_VERSION,
    exportedAt: toDateTime(nowMs),
    user: source.user,
    results: sortNewestFirst(source.results),
    attempts: source.attempts.map((attempt) => toExportedAttempt(attempt, source.packs)),
    shortProgress: source.shortProgress.flatMap(listShortProgress),
    goals,
    checkIns: source.checkIns.filter(({ goalId }) => goalIds.has(goalId)).flatMap(listCheckIns),
    notes: source.notes.filter(({ deleted }) => !deleted),
  };
}

export interface ScoreRow {
  completed_at: string;
  test: string;
  test_version: number;
  area: string;
  type_code: string | undefined;
  scale: string;
  score: number;
  min_score: number;
  max_score: number;
  percent_of_scale: number;
  band: string;
  percentile: number | undefined;
}

/** One row for each scale of each result, newest result first. */
export function listScoreRows(results: Result[]): ScoreRow[] {
  return sortNewestFirst(results).flatMap((result) =>
    result.scores.map((score) => ({
      completed_at: result.createdAt,
      test: result.testTitle,
      test_version: result.testVersion,
      area: result.areaId,
      type_code: result.typeCode,
      scale: score.name,
      score: score.raw,
      min_score: score.minScore,
      max_score: score.maxScore,
      percent_of_scale: score.pct,
      band: score.band,
      percentile: score.percentile,
    })),
  );
}
