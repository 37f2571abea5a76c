import { screen } from '@testing-library/react-native';
import { generateRemotePosition, insertAnnouncement, insertOffice } from '../support/offices';
import { renderApp } from '../support/renderApp';
import { createTestLocation } from '../support/testLocation';

it('acceptance 9: Home shows the region picker instead of nearby announcements when location is denied', async () => {
  const position = generateRemotePosition();
  const announcement = await insertAnnouncement(await insertOffice(position));
  const location = createTestLocation({ position, permission: 'denied' });

  await renderApp({ device: { location } });

  expect(await screen.findByRole('button', { name: 'City' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'District' })).toBeOnTheScreen();
  expect(screen.queryByText(announcement.titleEn)).toBeNull();
  expect(location.getPosition).not.toHaveBeenCalled();
});
