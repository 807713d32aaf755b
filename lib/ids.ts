import { randomUUID } from 'expo-crypto';

export function createRecordId(): string {
  return randomUUID();
}
