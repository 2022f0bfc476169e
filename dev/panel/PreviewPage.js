import { useStore } from 'zustand';

import { App } from '@/App';
import { formatInstant } from '@/shared/utils/formatDate';

import { ControlPanel } from './ControlPanel';
import { usePolling } from './usePolling';

function PhoneStatusBar({ clock }) {
  usePolling();
  return <div className="status-bar">{formatInstant(clock.getTimeMs(), 'time')}</div>;
}

export function PreviewPage({ preview, controls }) {
  const { processId, services } = useStore(preview.processStore);
  return (
    <div className="preview">
      <main className="phone">
        <PhoneStatusBar clock={preview.platform.clock} />
        <App key={processId} services={services} />
      </main>
      <ControlPanel platform={preview.platform} controls={controls} />
    </div>
  );
}
