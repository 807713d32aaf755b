import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ComponentProps, ComponentType } from 'react';

import type * as deferredComponents from '@/components/deferred/deferredComponents';
import { queryClient } from '@/lib/queryClient';

type DeferredComponents = typeof deferredComponents;

const RETRY_DELAY_MS = 2000;

const deferredComponentsQuery = queryOptions({
  queryKey: ['deferred-components'],
  queryFn: () => import('@/components/deferred/deferredComponents'),
  staleTime: Infinity,
  gcTime: Infinity,
  retry: true,
  retryDelay: RETRY_DELAY_MS,
  structuralSharing: false,
});

/** On the web the module is a separate file. Call this after launch, so that it is there offline. */
export function prefetchDeferredComponents(): void {
  void queryClient.prefetchQuery(deferredComponentsQuery);
}

/** Like React.lazy, except that a failed download is retried and a prefetched component renders without suspending. */
export function deferComponent<Name extends keyof DeferredComponents>(
  name: Name,
  Fallback?: ComponentType,
): ComponentType<ComponentProps<DeferredComponents[Name]> & object> {
  return function DeferredComponent(props) {
    const { data: components } = useQuery(deferredComponentsQuery, queryClient);
    if (!components) return Fallback && <Fallback />;
    const Component = components[name] as ComponentType<typeof props>;
    return <Component {...props} />;
  };
}
