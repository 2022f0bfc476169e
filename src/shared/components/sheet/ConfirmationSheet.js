import { AppText } from '../AppText';
import { BottomSheet } from './BottomSheet';
import { ConfirmationButtons } from './ConfirmationButtons';
import { SheetBody } from './SheetBody';

/** buttonProps are those of ConfirmationButtons. Dismissing the sheet also calls onCancel. */
export function ConfirmationSheet({ isOpen, title, description, children, ...buttonProps }) {
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={buttonProps.onCancel}>
      <SheetBody footer={<ConfirmationButtons {...buttonProps} />}>
        <AppText>{description}</AppText>
        {children}
      </SheetBody>
    </BottomSheet>
  );
}
