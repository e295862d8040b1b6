import {fillField, openTab, pressButton, renderSignedInApp} from './renderApp';

export const WIN_FIELD = 'What went well?';

export async function renderWins(options = {}) {
  const environment = await renderSignedInApp(options);
  await openTab('Wins');
  return environment;
}

export async function typeNewWin(text: string) {
  await pressButton('Add a win');
  await fillField(WIN_FIELD, text);
}

export async function addWin(text: string) {
  await typeNewWin(text);
  await pressButton('Save win');
}
