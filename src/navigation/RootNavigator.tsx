import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { type AnalysisRoutes, analysisScreens } from '@/features/analysis';
import { type DraftingRoutes, draftingScreens } from '@/features/drafting';
import { type GuidelinesRoutes, guidelinesScreens } from '@/features/guidelines';
import { type InsightsRoutes, insightsScreens } from '@/features/insights';
import { type LessonsRoutes, lessonsScreens } from '@/features/lessons';
import { type PlanImportRoutes, planImportScreens } from '@/features/plan-import';
import { type PlanningRoutes, planningScreens } from '@/features/planning';
import { type ReflectionRoutes, reflectionScreens } from '@/features/reflection';
import { type ReportRoutes, reportScreens } from '@/features/report';
import { type SettingsRoutes, settingsScreens } from '@/features/settings';
import { type TeachingRoutes, teachingScreens } from '@/features/teaching';
import { type TemplatesRoutes, templatesScreens } from '@/features/templates';
import { TabNavigator } from './TabNavigator';

type FeatureRoutes = AnalysisRoutes &
  DraftingRoutes &
  GuidelinesRoutes &
  InsightsRoutes &
  LessonsRoutes &
  PlanImportRoutes &
  PlanningRoutes &
  ReflectionRoutes &
  ReportRoutes &
  SettingsRoutes &
  TeachingRoutes &
  TemplatesRoutes;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares this namespace.
  namespace ReactNavigation {
    interface RootParamList extends FeatureRoutes {
      Tabs: undefined;
    }
  }
}

const featureScreens = {
  ...analysisScreens,
  ...draftingScreens,
  ...guidelinesScreens,
  ...insightsScreens,
  ...lessonsScreens,
  ...planImportScreens,
  ...planningScreens,
  ...reflectionScreens,
  ...reportScreens,
  ...settingsScreens,
  ...teachingScreens,
  ...templatesScreens,
};

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(featureScreens).map(([name, { screen, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={screen as ComponentType}
          options={isMotionReduced ? { ...options, animation: 'none' } : options}
        />
      ))}
    </Stack.Navigator>
  );
}
