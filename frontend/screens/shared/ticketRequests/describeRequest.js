export const REQUEST_ICONS = {
  objection: 'chatbox-ellipses-outline',
  driver_transfer: 'people-outline',
  instalments: 'calendar-number-outline',
};

export const STATUS_APPEARANCES = {
  submitted: { icon: 'paper-plane-outline', tone: 'info' },
  in_review: { icon: 'hourglass-outline', tone: 'info' },
  accepted: { icon: 'checkmark', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'warning' },
};

/** @returns {{ tone: import('../../../theme/tones').Tone, label: string }} Props for a Pill. */
export function getRequestStatus({ type, status }, t) {
  return {
    tone: STATUS_APPEARANCES[status].tone,
    label: t(`requests.statuses.${status}.pill`, { type: t(`requests.types.${type}.name`) }),
  };
}
