import { Trans } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';

/** A catalogue sentence in which the values between <strong> tags stand out. */
export function ResultSentence({ textKey, values, align }) {
  return (
    <AppText variant="note" align={align}>
      <Trans
        i18nKey={textKey}
        values={values}
        components={{ strong: <AppText variant="noteStrong" /> }}
      />
    </AppText>
  );
}
