import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPreview } from './createPreview';
import { createPreviewControls } from './createPreviewControls';
import { PreviewPage } from './panel/PreviewPage';

async function startPreview() {
  const parameters = new URLSearchParams(window.location.search);
  const preview = await createPreview({
    scenarioName: parameters.get('scenario'),
    localDateTime: parameters.get('now'),
  });
  // A reload then continues from the stored data instead of generating the scenario again.
  window.history.replaceState(null, '', window.location.pathname);

  const controls = createPreviewControls(preview);
  window.previewControls = controls;
  performance.mark('database-open');
  registerRootComponent(() => <PreviewPage preview={preview} controls={controls} />);
}

startPreview().catch((error) => {
  document.querySelector('.startup-message').textContent = error.message;
  console.error(error);
});
