import {
  CommonActions,
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import { type ComponentType, use, useCallback } from 'react';
import { createId } from '@/services/database/createId';

/** Every route. Each feature's `navigation.ts` declares its own, and `navigation/` merges them. */
export type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export interface RouteProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

/** The screen and options of each route in a feature's `ParamList`. */
export type FeatureScreens<ParamList> = {
  [Name in keyof ParamList]: {
    screen: ComponentType<{ route: { params: ParamList[Name] } }>;
    options?: NativeStackNavigationOptions;
  };
};

export const LESSON_SECTIONS = ['plan', 'teach', 'reflect'] as const;
export type LessonSection = (typeof LESSON_SECTIONS)[number];

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

/** Returns a function that leaves only the tabs and the lesson's document on the stack. */
export function useOpenLesson(): (lessonId: string, section?: LessonSection) => void {
  const rootNavigation = use(NavigationContainerRefContext);
  return useCallback(
    (lessonId, section) => {
      const state = rootNavigation?.getRootState();
      if (!state) return;
      // A route that keeps its key keeps its mounted screen.
      const openRoute = state.routes.find(
        ({ name, params }) =>
          name === 'LessonDocument' && (params as Routes['LessonDocument']).lessonId === lessonId,
      );
      const routes = [
        ...state.routes.slice(0, 1),
        {
          key: openRoute?.key ?? createId(),
          name: 'LessonDocument',
          params: { lessonId, section },
        },
      ];
      rootNavigation?.dispatch({
        ...CommonActions.reset({ ...state, index: 1, routes }),
        target: state.key,
      });
    },
    [rootNavigation],
  );
}
