import type { NavigationAction } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import { CommonActions, NavigationRouteContext, StackActions, useNavigation } from '@react-navigation/native';
import { use, useMemo } from 'react';

export type TabName = 'Dashboard' | 'Markets' | 'Marketplace' | 'Messages' | 'More';

declare global {
  /** Every route and its parameters. Each feature adds its own in its `feature.ts`. */
  interface AppRoutes {
    Tabs: { screen: TabName } | undefined;
  }
}

export type RouteParams = { [Name in keyof AppRoutes]: AppRoutes[Name] };

export interface RouteProps<Name extends keyof AppRoutes> {
  route: { params: AppRoutes[Name] };
}

export interface FeatureTab {
  name: TabName;
  icon: LucideIcon;
  component: ComponentType;
  /** Drawn over the icon, such as an unread count. */
  Badge?: ComponentType;
}

/** What a feature contributes to the signed-in app. */
export interface Feature {
  screens?: {
    [Name in keyof AppRoutes]?: { component: ComponentType<RouteProps<Name>>; options?: NativeStackNavigationOptions };
  };
  tab?: FeatureTab;
  /** Mounted for the whole session, above the screens. It runs listeners and queues. */
  SessionTasks?: ComponentType;
}

/** For a screen of kind `modal`. It is not a native modal, so sheets and toasts still appear above it. */
export const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 200 };

/**
 * `goBack` and `replace` act on the calling screen, and do nothing once it has closed. By default they act on the
 * top screen, which can be another one by the time a request completes.
 */
export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  const navigation = useNavigation() as unknown as NativeStackNavigationProp<RouteParams>;
  const routeKey = use(NavigationRouteContext)?.key;

  return useMemo(() => {
    function dispatchIfOpen(action: NavigationAction): void {
      const { key, routes } = navigation.getState();
      if (routes.some((route) => route.key === routeKey)) navigation.dispatch({ ...action, target: key });
    }
    return {
      ...navigation,
      goBack: () => dispatchIfOpen(CommonActions.goBack()),
      replace: (name: string, params?: object) => dispatchIfOpen(StackActions.replace(name, params)),
    };
  }, [navigation, routeKey]);
}
