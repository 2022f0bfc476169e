import { createBackupService } from './backup/backupService';
import { createServiceContext } from './createServiceContext';
import { connectRunFeedback } from './device/connectRunFeedback';
import { createWidgetService } from './device/widgetService';
import { createGoalService } from './goal/goalService';
import { createHistoryService } from './history/historyService';
import { createLifecycleService } from './lifecycleService';
import { createPlanService } from './plan/planService';
import { createProfileService } from './profileService';
import { createProgressService } from './progress/progressService';
import { createRecorder } from './recorder/recorder';

/**
 * Builds the app's use cases on a `platform` of adapters (see docs/architecture.md). It does no
 * I/O and needs no React tree, so the location task and the widget handler share the result.
 */
export function createServices(platform) {
  const context = createServiceContext(platform);
  const plan = createPlanService(context);
  const recorder = createRecorder(context);
  const backup = createBackupService(context, { plan, recorder });
  connectRunFeedback(context, { recorder });

  return {
    plan,
    recorder,
    backup,
    profile: createProfileService(context),
    goal: createGoalService(context),
    history: createHistoryService(context),
    progress: createProgressService(context),
    widget: createWidgetService(context, { plan }),
    lifecycle: createLifecycleService(context, { plan, recorder, backup }),
    platform,
    getToday: context.getToday,
    showToast: context.showToast,
    subscribeToToasts: context.subscribeToToasts,
    subscribeToChanges: context.subscribeToChanges,
  };
}
