const SENSITIVE_PATTERNS = [
  /Bearer\s+\S+/gi,
  // A session token, or any other long opaque value.
  /[\w-]{40,}/g,
  // A national ID or resident certificate number.
  /[A-Z][A-D\d]\d{8}/gi,
  // A date, which can be a birth date.
  /\d{4}-\d{2}-\d{2}/g,
  // A query string, which can hold coordinates.
  /\?\S+=\S+/g,
];

const scrubText = (text) => SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text);

/** Reduces a Sentry event to the error, its stack and the release. Returns null, which drops it, for any other event. */
export function scrubCrashEvent(event) {
  if (!event.exception?.values) {
    return null;
  }
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception.values.map((exception) => ({ ...exception, value: scrubText(exception.value ?? '') }));
  return { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, exception: { values } };
}
