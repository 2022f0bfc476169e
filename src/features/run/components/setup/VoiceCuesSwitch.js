import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { ListPanel } from '@/shared/components/ListPanel';
import { SwitchRow } from '@/shared/components/SwitchRow';

import { useVoiceCues } from '../../hooks/useVoiceCues';

export function VoiceCuesSwitch() {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useVoiceCues();
  return (
    <ListPanel>
      <SwitchRow icon={Volume2} title={t('run.setup.voiceCues')} isOn={isOn} onChange={setIsOn} />
    </ListPanel>
  );
}
