import { createInstance } from 'i18next';

import backup from './en/backup.json';
import common from './en/common.json';
import device from './en/device.json';
import forms from './en/forms.json';
import home from './en/home.json';
import onboarding from './en/onboarding.json';
import plan from './en/plan.json';
import profile from './en/profile.json';
import progress from './en/progress.json';
import recorder from './en/recorder.json';
import run from './en/run.json';
import settings from './en/settings.json';
import summary from './en/summary.json';
import tools from './en/tools.json';
import units from './en/units.json';
import weight from './en/weight.json';
import workout from './en/workout.json';

const translation = {
  backup,
  common,
  device,
  forms,
  home,
  onboarding,
  plan,
  profile,
  progress,
  recorder,
  run,
  settings,
  summary,
  tools,
  units,
  weight,
  workout,
};

/** Components use useTranslation(); code without React calls i18n.t directly. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Text is never rendered as HTML.
  interpolation: { escapeValue: false },
});
