import { router, useFocusEffect, useNavigation } from 'expo-router';
import {
  CommonActions,
  type NavigationProp,
  type ParamListBase,
  type StackNavigationState,
} from 'expo-router/react-navigation';
import { useCallback } from 'react';

import { DURATIONS_MS } from '@/constants/metrics';
import { countAnswers, type StoredAttempt } from '@/core/attempts';
import { buildProvisionalResult } from '@/core/results';
import type { TestPack } from '@/core/schemas/content';
import { useProvisionalResultStore } from '@/store/useProvisionalResultStore';

type StackState = StackNavigationState<ParamListBase>;
type StackNavigation = NavigationProp<ParamListBase, string, undefined, StackState>;

/** The router would reuse a leftover screen, with its old `resultId`, for the next test's Result. */
function discardPreloadedResult(navigation: StackNavigation): void {
  useProvisionalResultStore.setState({ result: undefined });
  const state = navigation.getState();
  if (state.preloadedRoutes.length === 0) return;
  const nextState: StackState = { ...state, preloadedRoutes: [] };
  navigation.dispatch(CommonActions.reset(nextState));
}

/** While one item is unanswered, renders the Result screen hidden, so that the last answer only updates it. */
export function useResultPreload(pack: TestPack, attempt: StoredAttempt | undefined): void {
  const navigation = useNavigation<StackNavigation>();

  useFocusEffect(
    useCallback(() => {
      if (!attempt || countAnswers(attempt) !== pack.items.length - 1) return;
      // Lets the page turn and the progress bar finish first.
      const timer = setTimeout(() => {
        const result = buildProvisionalResult(pack, attempt);
        useProvisionalResultStore.setState({ result });
        router.prefetch(`/result/${result.id}`);
      }, DURATIONS_MS.fill);
      return () => {
        clearTimeout(timer);
        discardPreloadedResult(navigation);
      };
    }, [pack, attempt, navigation]),
  );
}
