import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/shared/components/Tag';
import { colors } from '@/shared/theme/tokens';

const TAG_PROPS = {
  done: { icon: Check, color: colors.positive },
  missed: { color: colors.textSecondary },
  inProgress: { icon: Play, color: colors.textPrimary },
};

export function StatusTag({ status, style }) {
  const { t } = useTranslation();
  return <Tag {...TAG_PROPS[status]} label={t(`plan.statuses.${status}`)} style={style} />;
}
