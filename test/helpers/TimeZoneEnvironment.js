const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Europe/London';

/**
 * Adds the global setTimeZone(timeZone), which lasts for one test. A test's own process.env is a
 * copy, so only the environment can change the time zone of Date.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
