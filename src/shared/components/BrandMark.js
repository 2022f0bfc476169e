import { SvgXml } from 'react-native-svg';

import { buildBrandMarkSvg } from '@/shared/theme/brandMark';
import { colors } from '@/shared/theme/tokens';

export function BrandMark({ size }) {
  const xml = buildBrandMarkSvg({ size, barColor: colors.brand, beltColor: colors.textPrimary });
  return <SvgXml xml={xml} />;
}
