import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/shared/components/ActionButton';
import { PageTitle } from '@/shared/components/PageTitle';
import { Screen } from '@/shared/components/Screen';
import { TopBar } from '@/shared/components/TopBar';
import { colors, radii, space } from '@/shared/theme/tokens';

const STEP_COUNT = 4;

function StepIndicator({ stepNumber }) {
  return (
    <View style={styles.indicator}>
      {Array.from({ length: STEP_COUNT }, (_, stepIndex) => (
        <View key={stepIndex} style={[styles.bar, stepIndex < stepNumber && styles.filledBar]} />
      ))}
    </View>
  );
}

/** The frame of the steps that follow the welcome screen. `children` are the step's fields. */
export function StepFrame({
  stepNumber,
  title,
  description,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      topBar={
        <TopBar onBack={navigation.goBack}>
          <StepIndicator stepNumber={stepNumber} />
        </TopBar>
      }
      footer={
        <ActionButton
          label={submitLabel ?? t('onboarding.continue')}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <PageTitle
        eyebrow={t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
        title={title}
        description={description}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, flexDirection: 'row', gap: space.small },
  bar: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  filledBar: { backgroundColor: colors.brand },
});
