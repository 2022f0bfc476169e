import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';

import { colors } from '@/shared/theme/tokens';

export const GOAL_SYMBOLS = {
  weight: { icon: Flame, color: colors.caution },
  race: { icon: Flag, color: colors.brand },
};
