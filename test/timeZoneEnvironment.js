const { testEnvironment } = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);
const SYSTEM_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

// A test's `process.env` is a copy, so only code outside its sandbox can change the time zone.
function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** The preset's Jest environment, with the support that `setTimeZone` needs. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setProcessTimeZone(SYSTEM_TIME_ZONE);
    }
  }
};
