import { pressButton, pressTab } from './interactions';
import { renderApp } from './renderApp';

/** Starts the app, and opens the element with the English `name` from the table, on `tabName`. */
export async function renderElementDetail(name, tabName = 'Overview', options = {}) {
  const app = await renderApp(options);
  await pressButton(new RegExp(`^${name}, \\d+, `));
  await pressTab(tabName);
  return app;
}
