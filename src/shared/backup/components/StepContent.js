import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { MAX_BACKUP_SIZE_BYTES } from '@/domain/backup';
import { AppText } from '@/shared/components/AppText';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { ListPanel } from '@/shared/components/ListPanel';
import { ListRow } from '@/shared/components/ListRow';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { colors } from '@/shared/theme/tokens';
import { formatFileSize } from '@/shared/utils/formatFileSize';

import { DataSummaryPanel } from './DataSummaryPanel';
import { FilePanel } from './FilePanel';
import { StepButtons } from './StepButtons';
import { StepProgress } from './StepProgress';

export function StepContent({ step, title, onCancel }) {
  const { t } = useTranslation();
  const description = t(`backup.steps.${step.name}.description`, {
    maxSize: formatFileSize(MAX_BACKUP_SIZE_BYTES),
  });

  // A screen reader does not notice that an open sheet has changed.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // The warning is in the footer, so that it cannot scroll out of view on a small screen.
  const footer = step.onConfirm && (
    <>
      {step.warning && (
        <IconRowPanel
          accessible
          isHighlighted
          role="alert"
          icon={TriangleAlert}
          color={colors.caution}
          title={step.warning}
          titleVariant="noteStrong"
        />
      )}
      <StepButtons step={step} onCancel={onCancel} />
    </>
  );

  return (
    <SheetBody footer={footer}>
      {step.file && <FilePanel file={step.file} isRejected={!step.isBusy} />}
      {step.isBusy ? (
        <StepProgress ratio={step.progressRatio} label={title} description={description} />
      ) : (
        <AppText>{description}</AppText>
      )}
      {step.summary && <DataSummaryPanel summary={step.summary} />}
      {step.onBackUp && (
        <ListPanel>
          <ListRow icon={Upload} title={t('backup.backUpFirst')} onPress={step.onBackUp} />
        </ListPanel>
      )}
    </SheetBody>
  );
}
