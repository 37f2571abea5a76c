/** The browser preview's position is in Taipei. */
export const grantLocation = (app) => app.page.addInitScript(() => localStorage.setItem('fakeLocation', 'granted'));

export function openBookingForm(app, type) {
  const name = `${app.t('appointments.newBooking')}, ${app.t(`appointments.types.${type}.title`)}`;
  return app.page.getByRole('button', { name }).click();
}

/** Selects the first open time of the open day at `dayIndex`; -1 is the last day. */
export async function selectOpenSlot(app, dayIndex) {
  await app.page.getByRole('radiogroup').first().getByRole('radio', { disabled: false }).nth(dayIndex).click();
  await app.page
    .getByRole('radio', { name: /^\d\d:\d\d/, disabled: false })
    .first()
    .click();
}

export const openReview = (app) => app.page.getByRole('button', { name: /\d\d:\d\d$/ }).click();
