import {openTab, pressButton} from './interactions';
import {renderApp} from './renderApp';

/** Picks a photo in which the text reader finds `text`. */
export async function pickReceipt(services, text) {
  services.textReader.setText(text);
  await openTab('Receipt');
  await pressButton('Choose photo');
}

export function renderReceiptTab({seed, settings} = {}) {
  return renderApp({seed, settings: {lastTab: 'Receipt', ...settings}});
}

export async function renderReview(text, options) {
  const app = await renderReceiptTab(options);
  await pickReceipt(app.services, text);
  return app;
}
