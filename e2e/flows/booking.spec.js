import { insertVehicle } from '../../frontend/tests/support/driverRecords';
import { insertPerson } from '../../frontend/tests/support/records';
import { openBookingForm, openReview, selectOpenSlot } from '../support/booking';
import { expect, test } from '../support/fixtures';

for (const type of ['licence_car', 'licence_moto', 'bus_training', 'inspection']) {
  test(`books and cancels a seeded ${type} slot`, async ({ app, page }) => {
    const member = await insertPerson();
    await insertVehicle(member);
    await app.signIn(member);
    await app.pressButton('home.tiles.Appointments');

    await openBookingForm(app, type);
    await app.pressButton('appointments.offices.findEarliest');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: / left$/ })
      .last()
      .click();
    await selectOpenSlot(app, -1);
    await openReview(app);
    await app.pressButton('appointments.booking.confirm');
    await app.pressButton('common.done');
    await page.getByRole('button', { name: /, Booked · / }).click();
    await app.pressButton('appointments.cancellation.cancel');
    await app.pressButton('appointments.cancellation.confirm');

    await expect(page.getByText('You cancelled this booking.')).toBeVisible();
  });
}
