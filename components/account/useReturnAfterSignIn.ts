import { router, useIsFocused, useNavigation } from 'expo-router';
import { CommonActions, type NavigationAction, type NavigationState } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

import { useSessionStore } from '@/store/useSessionStore';

const TABS_ROUTE_NAME = '(tabs)';
const WELCOME_ROUTE_NAME = 'welcome';

/** Removes Welcome and puts the tabs at the bottom of the stack, so that going back ends on Home. */
function createStackReset(state: NavigationState): NavigationAction {
  const tabsRoute = state.routes.find(({ name }) => name === TABS_ROUTE_NAME) ?? {
    name: TABS_ROUTE_NAME,
    key: TABS_ROUTE_NAME,
  };
  const otherRoutes = state.routes.filter(
    ({ name }) => name !== TABS_ROUTE_NAME && name !== WELCOME_ROUTE_NAME,
  );
  return CommonActions.reset({ ...state, routes: [tabsRoute, ...otherRoutes], index: otherRoutes.length });
}

/** Leaves Account for `returnPath` once there is a live session. */
export function useReturnAfterSignIn(returnPath: string): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasLiveSession = useSessionStore(({ token }) => token !== undefined);

  const leaveAccount = useEffectEvent(() => {
    navigation.dispatch(createStackReset);
    router.dismissTo(returnPath);
  });

  useEffect(() => {
    if (isFocused && hasLiveSession) leaveAccount();
  }, [isFocused, hasLiveSession]);
}
