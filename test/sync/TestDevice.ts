import { getCheckInYearId } from '@/core/checkIns';
import type { Goal } from '@/core/schemas/records';
import type { ApiClient } from '@/lib/api/apiClient';
import { writeAnswer } from '@/lib/records/answerWrites';
import { RecordRepository } from '@/lib/records/RecordRepository';
import type { RecordKind, RecordTypes } from '@/lib/records/recordTypes';
import { synchroniseRecords, type SyncScope } from '@/lib/sync/synchronise';
import { getPack } from '@/test/support/packs';
import { MemoryStorage } from '@/test/sync/MemoryStorage';

const GOAL_DEFAULTS: Omit<Goal, 'id' | 'stamp'> = {
  title: 'Walk',
  category: 'body',
  targetPerWeek: 3,
  reminderDays: [],
  reminderTime: '09:00',
  status: 'active',
  createdAt: '2027-01-01T00:00:00.000Z',
  deleted: false,
};

/** The app's real storage and sync code, with its own storage and clock. */
export class TestDevice {
  clockErrorMs = 0;
  repository: RecordRepository;

  constructor(
    readonly storage = new MemoryStorage(),
    private readonly ownerId = 'owner',
  ) {
    this.repository = this.createRepository();
  }

  restart() {
    this.repository = this.createRepository();
    return this.repository.load();
  }

  sync(api: ApiClient, scope: SyncScope = 'full') {
    return synchroniseRecords(this.repository, api, scope);
  }

  listRecords<K extends RecordKind>(kind: K) {
    const entries = this.repository.listEntries().filter((entry) => entry.kind === kind);
    return entries.map(({ record }) => record as RecordTypes[K]).sort((a, b) => a.id.localeCompare(b.id));
  }

  saveAnswer(testId: string, attemptId: string, itemOrder: number, value: number) {
    return this.repository.transact((transaction) =>
      writeAnswer(transaction, { pack: getPack(testId), attemptId, itemOrder, value }),
    );
  }

  async completeAnxietyTest(attemptId: string, value: number) {
    for (const { order } of getPack('anxiety').items)
      await this.saveAnswer('anxiety', attemptId, order, value);
  }

  saveGoal(id: string, changes: Partial<Goal> = {}) {
    return this.repository.transact((transaction) =>
      transaction.updateRecord('goals', id, (current, stamp) => ({
        ...GOAL_DEFAULTS,
        ...current,
        ...changes,
        id,
        stamp,
      })),
    );
  }

  saveCheckIn(goalId: string, date: string, done: boolean) {
    const id = getCheckInYearId(goalId, date);
    return this.repository.transact((transaction) =>
      transaction.updateRecord('checkIns', id, (current, stamp) => ({
        id,
        goalId,
        days: { ...current?.days, [date]: [done, stamp] },
      })),
    );
  }

  private createRepository() {
    return new RecordRepository({
      storage: this.storage,
      ownerId: this.ownerId,
      getDeviceTime: () => Date.now() + this.clockErrorMs,
    });
  }
}
