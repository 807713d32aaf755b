import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { Icon } from '@/components/kit/Icon';
import { Touchable } from '@/components/kit/Touchable';

type ExpandedById = Record<string, boolean | undefined>;

export interface Disclosure {
  isExpanded: boolean;
  onToggle: () => void;
}

const DisclosureContext = createContext<StoreApi<ExpandedById> | undefined>(undefined);

/** Holds what is expanded outside the rows, because a virtualised list unmounts those far off screen. */
export function DisclosureProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore<ExpandedById>(() => ({})));
  return <DisclosureContext value={store}>{children}</DisclosureContext>;
}

export function useDisclosure(id: string, isInitiallyExpanded = false): Disclosure {
  const store = useContext(DisclosureContext);
  if (!store) throw new Error('useDisclosure was called outside a DisclosureProvider');
  const isExpanded = useStore(store, (expandedById) => expandedById[id] ?? isInitiallyExpanded);
  return { isExpanded, onToggle: () => store.setState({ [id]: !isExpanded }) };
}

export function DisclosureButton({
  isExpanded,
  onToggle,
  children,
}: Disclosure & { children: ReactNode }): ReactElement {
  return (
    <Touchable aria-expanded={isExpanded} className="min-h-touch flex-row gap-2" onPress={onToggle}>
      <View className="flex-1">{children}</View>
      <View className="pt-0.5">
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="quiet" />
      </View>
    </Touchable>
  );
}
