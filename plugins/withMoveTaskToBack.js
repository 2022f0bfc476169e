const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/**
 * Makes Android's back button move the app to the background. From Android 12 the default finishes
 * an activity that the widget or a notification started, which interrupts a treadmill run.
 */
module.exports = function withMoveTaskToBack(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '      if (moveTaskToBack(false)) return',
      tag: 'move-task-to-back',
      anchor: /override fun invokeDefaultOnBackPressed\(\) \{/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
