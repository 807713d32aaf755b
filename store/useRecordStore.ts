import {
  useNavigation,
  type NavigationProp,
  type NavigationState,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { useCallback, useSyncExternalStore } from 'react';
import { create } from 'zustand';

import type { RecordRepository } from '@/lib/records/RecordRepository';
import type { RecordTransaction } from '@/lib/records/RecordTransaction';
import {
  RECORD_KINDS,
  type PendingEntry,
  type RecordEntry,
  type RecordKind,
  type RecordTypes,
} from '@/lib/records/recordTypes';

/** Records by id. Goals and notes include tombstones (`deleted`). */
export type RecordTables = { [K in RecordKind]: Record<string, RecordTypes[K]> };

type TabEvents = { tabPress: { data: undefined } };
type ScreenNavigation = NavigationProp<ParamListBase, string, undefined, NavigationState, object, TabEvents>;

interface RecordState extends RecordTables {
  repository?: RecordRepository;
  pendingEntries: PendingEntry[];
}

const EMPTY_TABLES: RecordTables = {
  attempts: {},
  results: {},
  shortProgress: {},
  goals: {},
  checkIns: {},
  notes: {},
};

/** A mirror of the current owner's stored records. Change it through writeRecords only. */
export const useRecordStore = create<RecordState>(() => ({ ...EMPTY_TABLES, pendingEntries: [] }));

function mergeIntoTables(tables: RecordTables, entries: RecordEntry[]): RecordTables {
  const changedTables = RECORD_KINDS.flatMap((kind) => {
    const records = entries.filter((entry) => entry.kind === kind).map(({ record }) => [record.id, record]);
    return records.length > 0 ? [[kind, { ...tables[kind], ...Object.fromEntries(records) }]] : [];
  });
  return { ...tables, ...Object.fromEntries(changedTables) };
}

export function setRepository(repository: RecordRepository): void {
  const tables = mergeIntoTables(EMPTY_TABLES, repository.listEntries());
  useRecordStore.setState({ ...tables, repository, pendingEntries: repository.listPendingEntries() });
}

export function mirrorEntries(repository: RecordRepository, entries: RecordEntry[]): void {
  const state = useRecordStore.getState();
  if (state.repository !== repository) return;
  useRecordStore.setState({
    ...mergeIntoTables(state, entries),
    pendingEntries: repository.listPendingEntries(),
  });
}

export function getRepository(): RecordRepository {
  const { repository } = useRecordStore.getState();
  if (!repository) throw new Error('getRepository was called before setRepository');
  return repository;
}

/** Stores, mirrors and queues the changes. Rejects if the write fails, which the caller must show. */
export function writeRecords<T>(operation: (transaction: RecordTransaction) => Promise<T>): Promise<T> {
  return getRepository().transact(operation);
}

/** For screens. A covered screen stops listening, so that an answer in the runner renders the runner alone. */
export function useRecordTable<K extends RecordKind>(kind: K): RecordTables[K] {
  const navigation = useNavigation<ScreenNavigation>();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFocus = navigation.addListener('focus', onChange);
      // A pressed tab shows before it has focus.
      const unsubscribeTabPress = navigation.addListener('tabPress', onChange);
      const unsubscribeStore = useRecordStore.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return (): void => {
        unsubscribeFocus();
        unsubscribeTabPress();
        unsubscribeStore();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, (): RecordTables[K] => useRecordStore.getState()[kind]);
}
