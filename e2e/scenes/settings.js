const openSettings = (app) => app.pressTab(app.t('tabs.settings'));

async function openResetDialog(app) {
  await openSettings(app);
  await app.pressButton(app.t('settings.reset.title'));
}

async function resetData(app) {
  await openResetDialog(app);
  await app.pressButton(app.t('settings.reset.confirm'));
}

export const SCENES = [
  { name: 'settings', show: openSettings },
  { name: 'settings-reset-dialog', scenario: 'Sample records', show: openResetDialog },
  { name: 'settings-reset-done', scenario: 'Sample records', show: resetData },
  { name: 'settings-save-failed', scenario: 'Rejected writes', show: resetData },
];
