import { getResultId } from '@/core/ids';
import { resultSchema } from '@/core/schemas/records';
import type { ApiResponse } from '@/lib/api/apiClient';
import type { RecordRepository } from '@/lib/records/RecordRepository';

/**
 * When another device completed the attempt first, the server stores this completion under a new id.
 * The local visual and Short progress move to that id, and the next pull supplies the other device's result.
 */
export async function moveRecordsToRetake(
  repository: RecordRepository,
  localAttemptId: string,
  response: ApiResponse,
): Promise<void> {
  const localId = getResultId(localAttemptId);
  const { id, attemptId } = resultSchema.parse((response.data as { result: unknown }).result);
  if (id === localId) return;

  await repository.transact(async (transaction) => {
    const result = await transaction.getEntry('results', localId);
    if (!result || (await transaction.getEntry('results', id))) return;
    transaction.putEntry({ ...result, record: { ...result.record, id, attemptId } });
    transaction.putEntry({ kind: 'results', record: { ...result.record, stamp: 0 } });

    const progress = await transaction.getEntry('shortProgress', localId);
    if (!progress) return;
    transaction.putEntry({ ...progress, record: { ...progress.record, id } });
    transaction.putEntry({ kind: 'shortProgress', record: { id: localId, completed: {} } });
  });
}
