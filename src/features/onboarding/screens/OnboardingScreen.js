import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BodyStepScreen } from './BodyStepScreen';
import { FitnessStepScreen } from './FitnessStepScreen';
import { GoalStepScreen } from './GoalStepScreen';
import { WelcomeScreen } from './WelcomeScreen';
import { OnboardingAnswersProvider } from '../hooks/useOnboardingAnswers';

const Stack = createNativeStackNavigator();

/** The steps are a stack, so that Android's back button and iOS's back swipe return one step. */
export function OnboardingScreen() {
  return (
    <OnboardingAnswersProvider>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_right' }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="BodyStep" component={BodyStepScreen} />
        <Stack.Screen name="FitnessStep" component={FitnessStepScreen} />
        <Stack.Screen name="GoalStep" component={GoalStepScreen} />
      </Stack.Navigator>
    </OnboardingAnswersProvider>
  );
}
