import initSqlJs from 'sql.js';

import { createFakePlatform, startProcess } from '@test/fakes/fakePlatform';

import { buildOnboardingAnswers } from './onboardingAnswers';

const MONDAY_MORNING = '2027-03-15T07:00';

/** `now` is a local date and time. */
export async function createTestPlatform({ now = MONDAY_MORNING, databaseBytes } = {}) {
  const sqlJs = await initSqlJs();
  return createFakePlatform({ sqlJs, timeMs: new Date(now).getTime(), databaseBytes });
}

/** Launches the services of a fresh install, without React. */
export async function launchServices(platformOptions) {
  const platform = await createTestPlatform(platformOptions);
  const services = startProcess(platform);
  await services.lifecycle.launchApp();
  return { platform, services };
}

/** Launches the services and completes onboarding; see buildOnboardingAnswers for `answers`. */
export async function launchOnboardedServices({ now, ...answers } = {}) {
  const { platform, services } = await launchServices({ now });
  await services.profile.completeOnboarding(buildOnboardingAnswers(answers));
  return { platform, services };
}
