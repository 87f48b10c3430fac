import { screen } from '@testing-library/react-native';

import { TOOL_SECTIONS } from '../constants/tools';
import { createSampleRecords } from '../dev/sampleRecords';
import { openTool, pressButton, pressTab } from '../dev/testing/interactions';
import { startQuiz } from '../dev/testing/quizInteractions';
import { renderApp } from '../dev/testing/renderApp';
import { getTranslator } from '../utils/dataset/translations';

// The state that a screen reader needs for each role; null where the role has none.
const STATES_BY_ROLE = {
  button: null,
  tab: 'selected',
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
};

const openDetailTab = (tabName) => async () => {
  await pressButton(/^Iron, 26/);
  await pressTab(tabName);
};

async function openAbout() {
  await pressTab('Settings');
  await pressButton(/^About/);
}

const TOOL_TITLES = TOOL_SECTIONS.flatMap(({ toolIds }) => toolIds).map((toolId) =>
  getTranslator('en')(`tools.${toolId}.title`),
);

const SCREEN_OPENERS = [
  ...['Table', 'Search', 'Tools', 'Favourites', 'Settings'].map((name) => [
    name,
    () => pressTab(name),
  ]),
  ...['Overview', 'Properties', 'Electrons', 'Isotopes', 'History'].map((name) => [
    name,
    openDetailTab(name),
  ]),
  ...TOOL_TITLES.map((title) => [title, () => openTool(title)]),
  ['a quiz question', () => startQuiz('Easy')],
  ['About and Sources', openAbout],
];

function isCompleteControl({ type, props }) {
  const hasName = Boolean(props.accessibilityLabel ?? props['aria-label']);
  if (type === 'TextInput') return hasName;
  const state = STATES_BY_ROLE[props.role];
  return hasName && (state === null || typeof props.accessibilityState?.[state] === 'boolean');
}

function isControl({ type, props }) {
  return type === 'TextInput' || (props.onClick !== undefined && props.accessible !== false);
}

test.each(SCREEN_OPENERS)(
  'every control of %s has a role, a name and a state',
  async (_name, openScreen) => {
    await renderApp({ records: createSampleRecords() });
    await openScreen();
    const controls = screen.container.queryAll(isControl);
    expect(controls).not.toHaveLength(0);
    const incompleteControls = controls.filter((control) => !isCompleteControl(control));
    expect(incompleteControls.map(({ props }) => [props.role, props.accessibilityLabel])).toEqual(
      [],
    );
  },
);
