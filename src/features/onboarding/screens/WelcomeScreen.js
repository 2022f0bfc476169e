import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestoreButton } from '@/shared/backup/RestoreButton';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { FieldFrame } from '@/shared/components/form/FieldFrame';
import { PageTitle } from '@/shared/components/PageTitle';
import { Screen } from '@/shared/components/Screen';
import { UnitsSelector } from '@/shared/profileForms/UnitsSelector';
import { space } from '@/shared/theme/tokens';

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
          <AppText variant="cardTitle">{t('onboarding.welcome.appName')}</AppText>
          <AppText variant="label">{t('onboarding.welcome.terms')}</AppText>
        </View>
      </View>
      <PageTitle
        title={t('onboarding.welcome.title')}
        description={t('onboarding.welcome.description')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginVertical: space.small },
  // Fills the empty corner above the illustration's lowest bars.
  wordmark: { position: 'absolute' },
  units: { marginTop: 0 },
  actions: { gap: space.tiny },
});
