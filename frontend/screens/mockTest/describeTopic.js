// An official topic reads "Turning (Left / Right Turns, U-turns)".
const NAME_WITH_DETAIL_PATTERN = /^(.+?)\s*[(（](.+)[)）]$/;

/**
 * The built-in bank's topics are translation keys. An imported bank's are text.
 *
 * @returns {{ title: string, subtitle?: string }}
 */
export function describeTopic(topic, t) {
  const builtInTitles = t('mockTest.topics.names', { returnObjects: true });
  if (Object.hasOwn(builtInTitles, topic)) {
    return { title: builtInTitles[topic] };
  }
  const [, title = topic, subtitle] = NAME_WITH_DETAIL_PATTERN.exec(topic) ?? [];
  return { title, subtitle };
}
