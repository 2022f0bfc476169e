import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestoreButton } from '@/shared/backup/RestoreButton';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { BrandMark } from '@/shared/components/BrandMark';
import { FieldFrame } from '@/shared/components/form/FieldFrame';
import { Screen } from '@/shared/components/Screen';
import { UnitsSelector } from '@/shared/profileForms/UnitsSelector';
import { iconSizes, space } from '@/shared/theme/tokens';

import { WelcomeIllustration } from '../components/WelcomeIllustration';
import { useOnboardingAnswers } from '../hooks/useOnboardingAnswers';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { units, changeUnits } = useOnboardingAnswers();
  // Applied only on leaving, because each conversion rounds what was typed in the later steps.
  const [selectedUnits, setSelectedUnits] = useState(units);

  function handleStart() {
    changeUnits(selectedUnits);
    navigation.navigate('BodyStep');
  }

  const footer = (
    <>
      <FieldFrame label={t('onboarding.welcome.units')} style={styles.units}>
        <UnitsSelector value={selectedUnits} onChange={setSelectedUnits} />
      </FieldFrame>
      <View style={styles.actions}>
        <ActionButton label={t('onboarding.welcome.start')} onPress={handleStart} />
        <RestoreButton />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.hero}>
        <WelcomeIllustration />
        <View style={styles.wordmark}>
          <BrandMark size={iconSizes.large} />
          <AppText variant="cardTitle">{t('onboarding.welcome.appName')}</AppText>
        </View>
      </View>
      <AppText variant="title" role="heading">
        {t('onboarding.welcome.title')}
      </AppText>
      <AppText>{t('onboarding.welcome.description')}</AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: space.small },
  // Fills the empty corner above the illustration's lowest bars.
  wordmark: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: space.small },
  units: { marginTop: 0, marginBottom: space.tiny },
  // The restore button has no outline, so its own padding serves as the margin below it.
  actions: { marginBottom: -space.stack },
});
