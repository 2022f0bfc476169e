import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { colors, iconSizes } from '@/shared/theme/tokens';

export function RowChevron() {
  return <ChevronRight color={colors.textLabel} size={iconSizes.medium} />;
}
