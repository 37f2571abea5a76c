const WARNING_POINTS = 6;
export const SUSPENSION_POINTS = 12;

/** @returns {'normal' | 'warning' | 'suspension'} */
export function getPointLevel(totalPoints) {
  if (totalPoints >= SUSPENSION_POINTS) {
    return 'suspension';
  }
  return totalPoints >= WARNING_POINTS ? 'warning' : 'normal';
}
