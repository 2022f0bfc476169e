import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import User from 'lucide-react-native/icons/user';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListPanel } from '@/shared/components/ListPanel';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatWeekday } from '@/shared/utils/formatDate';
import { formatGoalTitle } from '@/shared/utils/formatGoal';
import { formatHeight } from '@/shared/utils/formatHeight';
import { formatWeight } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';

import { RunDaysSheet } from './RunDaysSheet';
import { useUpdatePreferences } from '../hooks/useUpdatePreferences';

export function TrainingPanel({ goal, fitness }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units, weightKg, heightCm, runDays, voiceCues } = useProfile();
  const { save } = useUpdatePreferences();
  const [isRunDaysSheetOpen, setIsRunDaysSheetOpen] = useState(false);
  const runDayNames = runDays?.map((day) => formatWeekday(day, 'shortWeekday')).join(' ');

  return (
    <>
      <ListPanel>
        <ListRow
          icon={Flag}
          title={t('settings.goal.title')}
          detail={formatGoalTitle(goal, units)}
          onPress={() => navigation.navigate('EditGoal')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('settings.runDays.title')}
          detail={runDayNames ?? t('settings.runDays.automatic')}
          onPress={() => setIsRunDaysSheetOpen(true)}
        />
        <ListRow
          icon={User}
          title={t('settings.body.title')}
          detail={joinWithDots([formatWeight(weightKg, units).text, formatHeight(heightCm, units)])}
          onPress={() => navigation.navigate('EditBody')}
        />
        <ListRow
          icon={Activity}
          title={t('settings.fitness.title')}
          detail={t('settings.fitness.summary', fitness)}
          onPress={() => navigation.navigate('EditFitness')}
        />
        <SwitchRow
          icon={Volume2}
          title={t('settings.voiceCues')}
          isOn={voiceCues}
          onChange={(isOn) => save({ voiceCues: isOn })}
        />
      </ListPanel>
      <RunDaysSheet isOpen={isRunDaysSheetOpen} onClose={() => setIsRunDaysSheetOpen(false)} />
    </>
  );
}
