import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/shared/hooks/useServices';

import { RecoveryScreen } from './RecoveryScreen';

/** The recorder lives outside React, so a run keeps recording while the recovery screen shows. */
export function RenderErrorBoundary({ children }) {
  const { logger } = useServices().platform;
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={(error) => logger.logError(error)}>
      {children}
    </ErrorBoundary>
  );
}
