import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { WorkoutDetailScreen } from '@/features/plan/screens/WorkoutDetailScreen';
import { AddRunScreen } from '@/features/run/screens/AddRunScreen';
import { LiveRunScreen } from '@/features/run/screens/LiveRunScreen';
import { RunSetupScreen } from '@/features/run/screens/RunSetupScreen';
import { RunSummaryScreen } from '@/features/run/screens/RunSummaryScreen';
import { EditBodyScreen } from '@/features/settings/screens/EditBodyScreen';
import { EditFitnessScreen } from '@/features/settings/screens/EditFitnessScreen';
import { EditGoalScreen } from '@/features/settings/screens/EditGoalScreen';
import { SheetHost } from '@/shared/components/sheet/SheetHost';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServices } from '@/shared/hooks/useServices';
import { navigationTheme } from '@/shared/theme/libraryThemes';

import { getLaunchState, useAppLinks } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Not presentation 'modal': on iOS a native modal would cover the app's sheets and toasts.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };

export function RootNavigator() {
  const { recorder } = useServices();
  const profile = useProfile();
  const navigationRef = useNavigationContainerRef();
  useAppLinks(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={getLaunchState(recorder)}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {profile ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
              <Stack.Screen name="RunSummary" component={RunSummaryScreen} />
              <Stack.Screen name="EditGoal" component={EditGoalScreen} />
              <Stack.Screen name="EditBody" component={EditBodyScreen} />
              <Stack.Screen name="EditFitness" component={EditFitnessScreen} />
              <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
                <Stack.Screen name="RunSetup" component={RunSetupScreen} />
                <Stack.Screen name="LiveRun" component={LiveRunScreen} />
                <Stack.Screen name="AddRun" component={AddRunScreen} />
              </Stack.Group>
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
