export const logger = {
  /** Writes a handled error to the device's own log. */
  logError: error => console.error(error),
};
