/** Writes to the device log only: the app sends no crash reports. */
export const logger = {
  logError: (error) => console.error(error),
};
