import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { RoundIconButton } from '@/shared/components/RoundIconButton';
import { RowChevron } from '@/shared/components/RowChevron';
import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { colors } from '@/shared/theme/tokens';

function RunOption({ title, description, ...panelProps }) {
  return (
    <IconRowPanel
      title={title}
      description={description}
      aria-label={title}
      accessibilityHint={description}
      {...panelProps}
    >
      <RowChevron />
    </IconRowPanel>
  );
}

/** Offers the runs that need no planned workout. */
export function NewRunButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openRoute(routeName) {
    setIsSheetOpen(false);
    navigation.navigate(routeName);
  }

  return (
    <>
      <RoundIconButton
        icon={Plus}
        label={t('home.newRun.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('home.newRun.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <SheetBody>
          <RunOption
            icon={Play}
            color={colors.brand}
            title={t('workout.freeRun')}
            description={t('home.newRun.freeRunDescription')}
            onPress={() => openRoute('RunSetup')}
          />
          <RunOption
            icon={CalendarPlus}
            color={colors.info}
            title={t('home.newRun.pastRun')}
            description={t('home.newRun.pastRunDescription')}
            onPress={() => openRoute('AddRun')}
          />
        </SheetBody>
      </BottomSheet>
    </>
  );
}
