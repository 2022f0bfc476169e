import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListPanel } from '@/shared/components/ListPanel';
import { Metric } from '@/shared/components/Metric';
import { RoundIconButton } from '@/shared/components/RoundIconButton';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { useToday } from '@/shared/hooks/useToday';
import { colors, space } from '@/shared/theme/tokens';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatWeight } from '@/shared/utils/formatQuantity';

const MAX_ROW_COUNT = 5;

function WeighInItem({ weighIn: { localDate, weightKg } }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const date = formatDayAndMonth(localDate, useToday());
  const [isConfirming, setIsConfirming] = useState(false);
  const { save: deleteWeighIn } = useServiceMutation(({ goal }) => goal.deleteWeighIn(localDate));

  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.date}>
        {date}
      </AppText>
      {isConfirming ? (
        <>
          <ActionButton
            variant="text"
            size="minimum"
            label={t('weight.confirmDelete')}
            accent={colors.destructive}
            onPress={deleteWeighIn}
          />
          {/* Last, where the delete icon was, so that a double tap deletes nothing. */}
          <ActionButton
            variant="text"
            size="minimum"
            label={t('weight.cancelDelete')}
            onPress={() => setIsConfirming(false)}
          />
        </>
      ) : (
        <>
          <Metric variant="monoStrong" {...formatWeight(weightKg, units)} />
          <RoundIconButton
            isPlain
            icon={Trash}
            label={t('weight.delete', { date })}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
    </View>
  );
}

/** Lists the latest of weighIns, newest first, each with a delete button. */
export function RecentWeighIns({ weighIns }) {
  const { t } = useTranslation();
  const recentWeighIns = weighIns.slice(-MAX_ROW_COUNT).reverse();
  return (
    <>
      <GroupHeading>{t('weight.recent')}</GroupHeading>
      <ListPanel>
        {recentWeighIns.map((weighIn) => (
          <WeighInItem key={weighIn.localDate} weighIn={weighIn} />
        ))}
      </ListPanel>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.card,
    paddingRight: space.tiny,
  },
  date: { flex: 1 },
});
