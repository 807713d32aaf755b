import dayjs from 'dayjs';

import { buildPersonalExport, listScoreRows, type ExportSource } from '@/core/personalExport';
import { readStoredPack } from '@/lib/content/packs';
import { formatCsv } from '@/lib/csv';
import { shareFile } from '@/lib/sharing/shareFile';
import { useRecordStore } from '@/store/useRecordStore';
import { useSessionStore } from '@/store/useSessionStore';
import { syncWithTimeout } from '@/store/useSyncStore';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' } as const;

function shareExport(baseName: string, extension: keyof typeof MIME_TYPES, content: string): Promise<void> {
  const name = `${baseName}-${dayjs().format('YYYY-MM-DD')}.${extension}`;
  return shareFile({ name, mimeType: MIME_TYPES[extension], content, encoding: 'utf8' });
}

async function readExportSource(): Promise<ExportSource> {
  const { user } = useSessionStore.getState();
  const tables = useRecordStore.getState();
  const attempts = Object.values(tables.attempts);
  const testIds = new Set(attempts.map(({ testId }) => testId));
  const packs = await Promise.all([...testIds].map(readStoredPack));
  return {
    user,
    attempts,
    results: Object.values(tables.results),
    shortProgress: Object.values(tables.shortProgress),
    goals: Object.values(tables.goals),
    checkIns: Object.values(tables.checkIns),
    notes: Object.values(tables.notes),
    packs: packs.filter((pack) => pack !== undefined),
  };
}

export async function exportAllRecords(): Promise<void> {
  await syncWithTimeout();
  const personalExport = buildPersonalExport(await readExportSource(), Date.now());
  await shareExport('tarn-data', 'json', JSON.stringify(personalExport, undefined, 2));
}

export async function exportScores(): Promise<void> {
  await syncWithTimeout();
  const rows = listScoreRows(Object.values(useRecordStore.getState().results));
  await shareExport('tarn-scores', 'csv', formatCsv(rows));
}
