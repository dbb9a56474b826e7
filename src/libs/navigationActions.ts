import { CommonActions, type NavigationState } from '@react-navigation/native';

import type { RootNavigation, RootParamList } from '../types/navigation.types';

/** Native modals. On iOS they cover any screen that is pushed after them. */
const MODAL_ROUTE_NAMES = ['AddSheet', 'Fullscreen'];
/** Screens that hold unsaved input. */
const DRAFT_ROUTE_NAMES = ['Confirm', 'PasteText'];

/** Creates an action that closes the modal screens and pushes a screen, unless it is on top already. */
export function pushAboveModals<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
) {
  return (state: NavigationState) => {
    const routes = state.routes.filter(
      route => !MODAL_ROUTE_NAMES.includes(route.name),
    );
    const topRoute = routes[routes.length - 1];
    const isOnTop =
      topRoute.name === name &&
      JSON.stringify(topRoute.params) === JSON.stringify(params);
    const nextRoutes = isOnTop ? routes : [...routes, { name, params }];
    return CommonActions.reset({
      ...state,
      index: nextRoutes.length - 1,
      routes: nextRoutes,
    } as NavigationState);
  };
}

/** Returns to Home, or to the topmost screen with a draft when one lies in between. */
export function returnToHome(navigation: RootNavigation): void {
  const lowerRoutes = navigation.getState().routes.slice(0, -1).reverse();
  const draftIndex = lowerRoutes.findIndex(route =>
    DRAFT_ROUTE_NAMES.includes(route.name),
  );
  if (draftIndex === -1) {
    navigation.popTo('Tabs', { screen: 'Home' });
  } else {
    navigation.pop(draftIndex + 1);
  }
}

export function hasDraftRoute(state: NavigationState): boolean {
  return state.routes.some(route => DRAFT_ROUTE_NAMES.includes(route.name));
}
