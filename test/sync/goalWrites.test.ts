import { getActionGoalId, type Action } from '@/core/actions';
import { getCheckInYearId } from '@/core/checkIns';
import type { GoalFields } from '@/core/schemas/records';
import type { ApiClient } from '@/lib/api/apiClient';
import { writeActionGoal, writeGoalChanges, writeGoalDeletion } from '@/lib/records/goalWrites';
import { advanceClock } from '@/test/server/support/lifecycle';
import { createAccount } from '@/test/support/accounts';
import { startTestServer, type TestServer } from '@/test/support/testServer';
import { TestDevice } from '@/test/sync/TestDevice';

const ACTION: Action = {
  shortId: 'anxiety.total.many.action',
  template: { title: 'Slow down', category: 'mind', targetPerWeek: 5 },
};
const GOAL_ID = getActionGoalId(ACTION);
const DATE = '2025-01-06';

let server: TestServer;
let api: ApiClient;
let first: TestDevice;
let second: TestDevice;

function addAction({ repository }: TestDevice) {
  return repository.transact((transaction) =>
    writeActionGoal(transaction, { goalId: GOAL_ID, action: ACTION, resultId: 'result-1' }),
  );
}

function changeGoal({ repository }: TestDevice, changes: Partial<GoalFields>) {
  return repository.transact((transaction) => writeGoalChanges(transaction, GOAL_ID, changes));
}

function deleteGoal({ repository }: TestDevice) {
  return repository.transact((transaction) =>
    writeGoalDeletion(transaction, GOAL_ID, [getCheckInYearId(GOAL_ID, DATE)]),
  );
}

async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync(api);
}

function listGoalsOfBothDevices() {
  return [first, second].flatMap((device) => device.listRecords('goals'));
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ api } = await createAccount(server));
  first = new TestDevice();
  second = new TestDevice();
});

test('two phones that add one action make one goal', async () => {
  await Promise.all([addAction(first), addAction(second)]);
  await first.sync(api);
  await second.sync(api);
  expect(second.listRecords('goals')).toMatchObject([{ ...ACTION.template, sourceResultId: 'result-1' }]);
});

test('adding an action again keeps the edits to its goal', async () => {
  await addAction(first);
  await changeGoal(first, { title: 'Breathe' });
  await addAction(first);
  expect(first.listRecords('goals')).toMatchObject([{ title: 'Breathe' }]);
});

test('adding an action reactivates its archived goal', async () => {
  await addAction(first);
  await changeGoal(first, { title: 'Breathe', status: 'archived' });
  await addAction(first);
  expect(first.listRecords('goals')).toMatchObject([{ title: 'Breathe', status: 'active' }]);
});

test('a deleted goal’s title is gone from the server', async () => {
  await addAction(first);
  await changeGoal(first, { title: 'Private words' });
  await first.sync(api);
  await deleteGoal(first);
  await first.sync(api);
  await second.sync(api);
  expect(second.listRecords('goals')).toMatchObject([{ title: '-', deleted: true }]);
});

test('an edit does not restore a deleted goal', async () => {
  await addAction(first);
  await deleteGoal(first);
  await changeGoal(first, { title: 'Late edit' });
  expect(first.listRecords('goals')).toMatchObject([{ title: '-', deleted: true }]);
});

test('an action added after deletion starts without check-ins', async () => {
  await addAction(first);
  await first.saveCheckIn(GOAL_ID, DATE, true);
  await first.sync(api);
  await deleteGoal(first);
  await addAction(first);
  await first.sync(api);
  await second.sync(api);
  expect(second.listRecords('goals')).toMatchObject([{ title: 'Slow down', deleted: false }]);
  expect(second.listRecords('checkIns')[0].days[DATE][0]).toBe(false);
});

describe.each([
  ['first', () => syncInOrder(first, second, first)],
  ['second', () => syncInOrder(second, first, second)],
])('when the %s phone syncs before the other', (_, syncBothDevices) => {
  test('an added action keeps the earlier edits of another phone', async () => {
    const edits: Partial<GoalFields> = {
      title: 'Breathe',
      targetPerWeek: 2,
      reminderDays: [1],
      status: 'paused',
    };
    await addAction(first);
    await changeGoal(first, edits);
    advanceClock(1000);
    await addAction(second);
    await syncBothDevices();
    expect(listGoalsOfBothDevices()).toMatchObject([edits, edits]);
  });

  test('an action added over a tombstone keeps the earlier edits of another phone', async () => {
    await addAction(first);
    await deleteGoal(first);
    await syncInOrder(first, second);
    await addAction(first);
    await changeGoal(first, { title: 'Breathe' });
    advanceClock(1000);
    await addAction(second);
    await syncBothDevices();
    expect(listGoalsOfBothDevices()).toMatchObject([{ title: 'Breathe' }, { title: 'Breathe' }]);
  });

  test('an added action restores the goal that another phone deleted earlier', async () => {
    await addAction(first);
    await deleteGoal(first);
    advanceClock(1000);
    await addAction(second);
    await syncBothDevices();
    expect(listGoalsOfBothDevices()).toMatchObject([ACTION.template, ACTION.template]);
  });

  test('an added action does not restore the goal that another phone deleted later', async () => {
    await addAction(first);
    advanceClock(1000);
    await addAction(second);
    advanceClock(1000);
    await deleteGoal(first);
    await syncBothDevices();
    expect(listGoalsOfBothDevices()).toMatchObject([{ deleted: true }, { deleted: true }]);
  });
});

test('an action added during the pull of its earlier tombstone is kept', async () => {
  await addAction(first);
  await deleteGoal(first);
  await first.sync(api);
  advanceClock(1000);
  await second.sync(async (request) => {
    await addAction(second);
    return api(request);
  });
  await syncInOrder(second, first);
  expect(listGoalsOfBothDevices()).toMatchObject([ACTION.template, ACTION.template]);
});

test('a goal added on a phone whose clock is ahead can be deleted', async () => {
  first.clockErrorMs = 86_400_000;
  await addAction(first);
  await syncInOrder(first, second);
  await deleteGoal(second);
  await syncInOrder(second, first);
  expect(listGoalsOfBothDevices()).toMatchObject([{ deleted: true }, { deleted: true }]);
});
