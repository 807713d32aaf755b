import { useFocusEffect, useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

import { getResultId } from '@/core/ids';
import { useRecordStore } from '@/store/useRecordStore';

/** Replaces the runner with the attempt's Result once there is one, made here or on another device. */
export function useResultRedirect(attemptId: string): void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      const resultId = getResultId(attemptId);
      const redirectIfComplete = (): void => {
        if (!(resultId in useRecordStore.getState().results) || !navigation.isFocused()) return;
        // Shares one render with the store's change, where router.replace would queue a second.
        navigation.dispatch(StackActions.replace('result/[resultId]/index', { resultId }));
      };
      redirectIfComplete();
      return useRecordStore.subscribe(redirectIfComplete);
    }, [attemptId, navigation]),
  );
}
