import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { NumberField } from '@/shared/components/form/NumberField';
import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { formatNumber } from '@/shared/utils/formatQuantity';
import { parseDecimal } from '@/shared/utils/parseInput';

function SettingForm({ setting, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { text: formatNumber(setting.value, 1) },
  });
  const submitForm = handleSubmit(({ text }) => onSubmit(parseDecimal(text).value));

  return (
    <SheetBody footer={<ActionButton label={t('common.done')} onPress={submitForm} />}>
      <NumberField
        autoFocus
        control={control}
        name="text"
        label={setting.label}
        unit={setting.unit}
        isSigned={setting.limits.min < 0}
        validate={setting.validate}
        onSubmitEditing={submitForm}
      />
    </SheetBody>
  );
}

/** Lets the runner type the value of `setting`; see SettingControl. */
export function SettingSheet({ isOpen, setting, onSubmit, onClose }) {
  return (
    <BottomSheet isOpen={isOpen} title={setting.sheetTitle} onClose={onClose}>
      <SettingForm setting={setting} onSubmit={onSubmit} />
    </BottomSheet>
  );
}
