import { screen } from '@testing-library/react-native';
import { insertForeignResident, insertPerson } from '../../tests/support/records';
import { renderApp } from '../../tests/support/renderApp';

const SESSION_TITLES = ['Is this ticket real?'];
const NATIONAL_TITLES = ['My vehicles', 'My appointments', 'Statement', 'Check a used car'];
const MEMBER_TITLES = ['My requests', 'Residence and workplace'];
const ALL_TITLES = [...NATIONAL_TITLES, ...MEMBER_TITLES, ...SESSION_TITLES];

it.each([
  ['national', 'member', insertPerson, ALL_TITLES],
  ['national', 'guest', insertPerson, [...NATIONAL_TITLES, ...SESSION_TITLES]],
  ['foreign', 'member', insertForeignResident, [...MEMBER_TITLES, ...SESSION_TITLES]],
  ['foreign', 'guest', insertForeignResident, SESSION_TITLES],
])('lists exactly what a %s %s may use', async (_nationality, mode, insertOwner, expectedTitles) => {
  await renderApp({ [mode]: await insertOwner(), path: 'member' });
  await screen.findByText(expectedTitles[0]);

  expect(ALL_TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
});
