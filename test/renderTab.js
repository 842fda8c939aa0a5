import { pressRole } from './actions';
import { renderApp } from './renderApp';

export function openTab(name) {
  return pressRole('tab', name);
}

/** Launches the app with the `options` of `renderApp`, then opens the tab `name`. */
export async function renderTab(name, options) {
  const app = await renderApp(options);
  await openTab(name);
  return app;
}
