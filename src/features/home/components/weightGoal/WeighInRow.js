import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTargetWeightKg } from '@/domain/goal/weightGoal';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import { formatWeight } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatWorkout';
import { WeighInSheet } from '@/shared/weight/WeighInSheet';

import { FooterRow } from '../FooterRow';

export function WeighInRow({ goal }) {
  const { t } = useTranslation();
  const { units, weightKg } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = joinWithDots([
    t('home.weightGoal.currentWeight', { weight: formatWeight(weightKg, units).text }),
    t('home.weightGoal.targetWeight', {
      weight: formatWeight(getTargetWeightKg(goal), units).text,
    }),
  ]);

  return (
    <>
      <FooterRow
        icon={Weight}
        color={colors.highlight}
        title={t('weight.logWeight')}
        description={description}
        aria-label={t('weight.logWeight')}
        accessibilityHint={description}
        onPress={() => setIsSheetOpen(true)}
      />
      <WeighInSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
