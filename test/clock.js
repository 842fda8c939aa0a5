/** Returns the epoch milliseconds of an ISO date and time, which is local if it has no offset. */
export function parseInstant(isoDateTime) {
  return new Date(isoDateTime).getTime();
}

export function setClock(isoDateTime) {
  jest.setSystemTime(parseInstant(isoDateTime));
}

/** Sets the IANA `timeZone` until the test ends. The file must use timeZoneEnvironment.js. */
export function setTimeZone(timeZone) {
  global.setProcessTimeZone(timeZone);
}
