import File from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';

import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { colors } from '@/shared/theme/tokens';
import { formatFileSize } from '@/shared/utils/formatFileSize';

export function FilePanel({ file: { name, sizeBytes }, isRejected }) {
  return (
    <IconRowPanel
      accessible
      isHighlighted
      icon={isRejected ? FileX : File}
      color={isRejected ? colors.caution : colors.info}
      title={name}
      titleVariant="noteStrong"
      metrics={Number.isFinite(sizeBytes) && formatFileSize(sizeBytes)}
    />
  );
}
