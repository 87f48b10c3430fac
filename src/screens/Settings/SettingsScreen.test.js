import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../../constants/languages';
import { PALETTES } from '../../../constants/palette';
import { createSampleRecords } from '../../../dev/sampleRecords';
import { readStoredRecords } from '../../../dev/storedRecords';
import { pressButton, pressControl, pressTab, TAB_ROLE } from '../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { getTranslator } from '../../../utils/dataset/translations';

const SETTINGS = { language: 'en', theme: 'light', reducedMotion: 'system', defaultView: 'list' };

async function openSettings(records) {
  const { storage } = await renderApp({ records: { settings: SETTINGS, ...records } });
  await pressTab('Settings');
  return storage;
}

async function selectOption(groupLabel, name) {
  await fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));
  await advanceTime(50);
}

test.each([
  ['Language', '日本語', { language: 'ja' }],
  ['Theme', 'System', { theme: 'system' }],
  ['Reduced motion', 'On', { reducedMotion: 'on' }],
  ['Default table view', 'Grid', { defaultView: 'grid' }],
])('%s saves the option %s', async (groupLabel, optionName, expectedChange) => {
  const storage = await openSettings();
  await selectOption(groupLabel, optionName);
  expect(readStoredRecords(storage, 'settings')).toEqual({ ...SETTINGS, ...expectedChange });
});

describe('the language', () => {
  test('changes the title and the tab bar at once', async () => {
    await openSettings();
    for (const language of LANGUAGES) {
      const t = getTranslator(language);
      await pressControl('radio', LANGUAGE_ENDONYMS[language]);
      expect(screen.getByRole('heading', { name: t('tabs.settings') })).toBeOnTheScreen();
      expect(screen.getByRole(TAB_ROLE, { name: t('tabs.favourites') })).toBeOnTheScreen();
    }
  });

  test('changes the rows of a tab that is already mounted', async () => {
    await openSettings();
    await pressControl('radio', 'Français');
    await pressTab('Tableau');
    expect(screen.getByText('Hydrogène')).toBeOnTheScreen();
  });

  test('changes the header of a pushed screen', async () => {
    await openSettings();
    await pressControl('radio', 'Deutsch');
    await pressButton('Info und Quellen');
    expect(screen.getByRole('button', { name: 'Zurück' })).toBeOnTheScreen();
  });
});

test('the theme applies at once', async () => {
  await openSettings();
  await selectOption('Theme', 'Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

describe('reduced motion', () => {
  function setSystemReducedMotion(isEnabled) {
    const [, listener] = AccessibilityInfo.addEventListener.mock.calls.find(
      ([eventName]) => eventName === 'reduceMotionChanged',
    );
    return act(() => listener(isEnabled));
  }

  function getStackAnimation() {
    const [stackScreen] = screen.container.queryAll(({ props }) => 'stackAnimation' in props);
    return stackScreen.props.stackAnimation;
  }

  test('follows the system live', async () => {
    await openSettings();
    await setSystemReducedMotion(true);
    expect(getStackAnimation()).toBe('none');
    await setSystemReducedMotion(false);
    expect(getStackAnimation()).toBe('default');
  });

  test.each([
    ['On', false, 'none'],
    ['Off', true, 'default'],
  ])('%s overrides the system', async (optionName, isSystemEnabled, expectedAnimation) => {
    await openSettings();
    await setSystemReducedMotion(isSystemEnabled);
    await selectOption('Reduced motion', optionName);
    expect(getStackAnimation()).toBe(expectedAnimation);
  });
});

describe('Reset my data', () => {
  const records = createSampleRecords();

  async function confirmReset() {
    await pressButton('Reset my data');
    await pressButton('Reset');
  }

  test('changes nothing when it is cancelled', async () => {
    const storage = await openSettings(records);
    const itemsBefore = { ...storage.items };
    await pressButton('Reset my data');
    await pressButton('Cancel');
    expect(storage.items).toEqual(itemsBefore);
  });

  test('clears favourites, history, attempts and the review list', async () => {
    const storage = await openSettings(records);
    await confirmReset();
    expect(Object.keys(records).flatMap((name) => readStoredRecords(storage, name))).toEqual([]);
  });

  test('keeps the settings', async () => {
    const storage = await openSettings(records);
    await confirmReset();
    expect(readStoredRecords(storage, 'settings')).toEqual(SETTINGS);
  });

  test('confirms once it is saved', async () => {
    await openSettings(records);
    await confirmReset();
    expect(screen.getByText('Your data has been reset')).toBeOnTheScreen();
  });

  test('reports a failed write instead of success', async () => {
    const storage = await openSettings(records);
    storage.shouldRejectWrites = true;
    await confirmReset();
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.queryByText('Your data has been reset')).toBeNull();
  });

  test('withdraws a pending Undo', async () => {
    await openSettings(records);
    await pressTab('Favourites');
    await pressButton('Remove Gold from favourites');
    await pressTab('Settings');
    await confirmReset();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
