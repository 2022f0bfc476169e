import Upload from 'lucide-react-native/icons/upload';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { MAX_BACKUP_SIZE_BYTES } from '@/domain/backup';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { formatFileSize } from '@/shared/utils/formatFileSize';

import { DataSummaryPanel } from './DataSummaryPanel';
import { FilePanel } from './FilePanel';
import { StepButtons } from './StepButtons';
import { StepProgress } from './StepProgress';
import { WarningPanel } from './WarningPanel';

export function StepContent({ step, title, onCancel }) {
  const { t } = useTranslation();
  const description = t(`backup.steps.${step.name}.description`, {
    maxSize: formatFileSize(MAX_BACKUP_SIZE_BYTES),
  });

  // A screen reader does not notice that an open sheet has changed.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <SheetBody footer={step.onConfirm && <StepButtons step={step} onCancel={onCancel} />}>
      {step.warning && <WarningPanel text={step.warning} />}
      {step.file && <FilePanel file={step.file} isRejected={step.isFailure} />}
      {step.summary && <DataSummaryPanel summary={step.summary} />}
      {step.isBusy ? (
        <StepProgress ratio={step.progressRatio} label={title} description={description} />
      ) : (
        <AppText>{description}</AppText>
      )}
      {step.onBackUp && (
        <ActionButton
          variant="outlined"
          size="minimum"
          icon={Upload}
          label={t('backup.backUpFirst')}
          onPress={step.onBackUp}
        />
      )}
    </SheetBody>
  );
}
