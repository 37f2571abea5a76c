import { act, screen, waitFor } from '@testing-library/react-native';
import { en } from '../../locales/en';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { navigationRef, openScreen } from '../../navigation/navigationRef';
import { STACK_ROUTES, TAB_ROUTES } from '../../navigation/routes';
import { queryClient } from '../../services/queryClient';
import {
  insertLearnerPermit,
  insertLicence,
  insertMileageReading,
  insertPointEntry,
  insertVehicle,
} from '../support/driverRecords';
import { insertFuelFee, insertPerson, insertTicket } from '../support/records';
import { renderApp } from '../support/renderApp';
import { openRoute } from '../support/screenOpeners';
import { pressOption } from '../support/userActions';

const CHINESE_PATTERN = /\p{Script=Han}/u;
// i18next renders a missing translation as its key, and leaves a missing value's placeholder in the text.
const UNRESOLVED_PATTERN = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-zA-Z]|\\{\\{`);

const isUntranslated = (text) =>
  CHINESE_PATTERN.test(text.replace(LANGUAGE_NAMES.zh, '')) || UNRESOLVED_PATTERN.test(text);

/** The visible text, screen-reader labels, placeholders and header titles under a rendered element. */
function listTexts(element) {
  if (typeof element === 'string') {
    return [element];
  }
  const { accessibilityLabel, 'aria-label': ariaLabel, placeholder, title } = element.props;
  // An image's placeholder is not text.
  const ownTexts = [accessibilityLabel, ariaLabel, placeholder, title].filter((text) => typeof text === 'string');
  return [...ownTexts, ...element.children.flatMap(listTexts)];
}

async function insertMemberWithRecords() {
  const member = await insertPerson({ name: 'Chen Yi-chun' });
  await insertTicket(member);
  await insertFuelFee(member);
  await insertLearnerPermit(member);
  await insertPointEntry(await insertLicence(member));
  await insertMileageReading(await insertVehicle(member));
  return member;
}

it.each(Object.keys({ ...TAB_ROUTES, ...STACK_ROUTES }))(
  'acceptance 12: %s shows only English after the language is switched',
  async (routeName) => {
    const member = await insertMemberWithRecords();
    await renderApp({ member, path: 'settings', locale: 'zh' });
    await pressOption('English');
    await act(() => openScreen('Home'));

    await openRoute(routeName, member);
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(routeName));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());

    expect(listTexts(screen.root).filter(isUntranslated)).toEqual([]);
  },
);
