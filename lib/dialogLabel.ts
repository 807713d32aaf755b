import type { HostInstance } from 'react-native';

/** A Modal has no accessible name on a phone. */
export function labelEnclosingDialog(_element: HostInstance | null, _label: string): void {}
