import ListChecks from 'lucide-react-native/icons/list-checks';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { useVoiceCues } from '@/features/run/hooks/useVoiceCues';
import { ListPanel } from '@/shared/components/ListPanel';
import { SwitchRow } from '@/shared/components/SwitchRow';

export function RunSwitches({ setup }) {
  const { t } = useTranslation();
  const [areCuesOn, setAreCuesOn] = useVoiceCues();
  return (
    <ListPanel>
      {setup.workout && (
        <SwitchRow
          icon={ListChecks}
          title={t('run.setup.guidance')}
          isOn={setup.isGuided}
          onChange={setup.setIsGuided}
        />
      )}
      <SwitchRow
        icon={Volume2}
        title={t('run.setup.voiceCues')}
        isOn={areCuesOn}
        onChange={setAreCuesOn}
      />
    </ListPanel>
  );
}
