const THREE_CHARACTER_NAME_PATTERN = /^[\u4e00-\u9fff]{3}$/;

/** @returns {'morning' | 'afternoon' | 'evening'} */
export function getGreetingPeriod(hour) {
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** 陳怡君 is greeted as 怡君. Masked, foreign, company and other names stay whole. */
export function getGreetingName(name) {
  return THREE_CHARACTER_NAME_PATTERN.test(name) ? name.slice(1) : name;
}
