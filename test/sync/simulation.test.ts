import { array, assert, asyncProperty, constantFrom, nat, record, type Arbitrary } from 'fast-check';

import type { ApiClient, ApiRequest } from '@/lib/api/apiClient';
import { ApiError } from '@/lib/api/ApiError';
import { RECORD_KINDS } from '@/lib/records/recordTypes';
import { createAccount } from '@/test/support/accounts';
import { startTestServer, type TestServer } from '@/test/support/testServer';
import { TestDevice } from '@/test/sync/TestDevice';

const CLOCK_ERRORS_MS = [0, 60_000, -60_000, 365 * 86_400_000, -365 * 86_400_000];

const stepArbitrary = record({
  deviceIndex: nat(2),
  action: constantFrom(
    'answer',
    'answer',
    'complete',
    'editGoal',
    'deleteGoal',
    'checkIn',
    'sync',
    'sync',
    'sync',
    'deliverLate',
    'restart',
    'setClock',
  ),
  operand: nat(100),
  faults: array(constantFrom('none', 'none', 'none', 'lostRequest', 'lostReply', 'repeated', 'late'), {
    maxLength: 6,
  }),
});

type Step = typeof stepArbitrary extends Arbitrary<infer T> ? T : never;

class Simulation {
  readonly devices = [new TestDevice(), new TestDevice(), new TestDevice()];
  /** Each inventory item is answered once, on any device. */
  readonly inventoryValues: number[] = [];
  readonly completions = new Set<string>();
  private readonly lateRequests: ApiRequest[] = [];

  constructor(private readonly api: ApiClient) {}

  async runStep({ deviceIndex, action, operand, faults }: Step) {
    const device = this.devices[deviceIndex];
    const goalId = `goal-${operand % 3}`;
    switch (action) {
      case 'answer':
        this.inventoryValues.push((operand % 5) + 1);
        return device.saveAnswer('inventory', 'inventory', this.inventoryValues.length, (operand % 5) + 1);
      case 'complete':
        return this.completeAttempt(device, `anxiety${operand % 2}`, operand % 3);
      case 'editGoal':
        return device.saveGoal(goalId, { title: `Title ${operand}`, deleted: false });
      case 'deleteGoal':
        return device.saveGoal(goalId, { deleted: true });
      case 'checkIn':
        await device.saveGoal(goalId);
        return device.saveCheckIn(goalId, `2027-01-0${(operand % 2) + 1}`, operand % 5 > 1);
      case 'sync':
        return device
          .sync(this.createFaultyApi([...faults]))
          .catch((error) => expect(error).toMatchObject({ code: 'offline' }));
      case 'deliverLate':
        return this.deliverLateRequests();
      case 'restart':
        return device.restart();
      case 'setClock':
        device.clockErrorMs = CLOCK_ERRORS_MS[operand % CLOCK_ERRORS_MS.length];
    }
  }

  async settle() {
    for (const device of this.devices) await device.sync(this.api);
    await this.deliverLateRequests();
    for (const device of this.devices) await device.sync(this.api);
  }

  private async completeAttempt(device: TestDevice, attemptId: string, value: number) {
    if (device.listRecords('attempts').some(({ id }) => id === attemptId)) return;
    await device.completeAnxietyTest(attemptId, value);
    this.completions.add(`${attemptId}:${value * 7}`);
  }

  private async deliverLateRequests() {
    for (const request of this.lateRequests.splice(0).reverse()) await this.api(request).catch(() => {});
  }

  private createFaultyApi(faults: Step['faults']): ApiClient {
    return async (request) => {
      const fault = faults.shift() ?? 'none';
      if (fault === 'late') this.lateRequests.push(request);
      if (fault === 'lostReply' || fault === 'repeated') await this.api(request).catch(() => {});
      if (fault === 'none' || fault === 'repeated') return this.api(request);
      throw new ApiError('offline');
    };
  }
}

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('three devices with faulty networks, restarts and wrong clocks converge and lose no answer', async () => {
  const property = asyncProperty(array(stepArbitrary, { minLength: 40, maxLength: 60 }), async (steps) => {
    const simulation = new Simulation((await createAccount(server, 'premium')).api);
    for (const step of steps) await simulation.runStep(step);
    await simulation.settle();

    const [device] = simulation.devices;
    const states = simulation.devices.map((each) => RECORD_KINDS.map((kind) => each.listRecords(kind)));
    expect(states).toEqual([states[0], states[0], states[0]]);
    expect(simulation.devices.flatMap(({ repository }) => repository.listPendingEntries())).toEqual([]);

    const inventory = device.listRecords('attempts').find(({ id }) => id === 'inventory');
    expect(Object.values(inventory?.answers ?? {}).map(([value]) => value)).toEqual(
      simulation.inventoryValues,
    );
    const completions = device
      .listRecords('results')
      .map(({ attemptId, scores }) => `${attemptId.slice(0, 8)}:${scores[0].raw}`);
    expect(completions.sort()).toEqual([...simulation.completions].sort());
  });
  await assert(property, { seed: 20270108, numRuns: 25, endOnFailure: true });
});
