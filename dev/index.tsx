import { createRoot } from 'react-dom/client';

import { App } from '../src/app/App';
import { loadSqlite } from '../test/fakes/databaseFile';
import { connectBrowser } from './connectBrowser';
import { createPreviewServices } from './createPreviewServices';
import { Panel } from './Panel';
import { readOptions } from './previewOptions';
import { SystemUi } from './SystemUi';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) throw new Error(`Expected an element with id "${id}" in index.html`);
  return element;
}

async function startPreview(): Promise<void> {
  await loadSqlite();
  const services = await createPreviewServices(readOptions());
  connectBrowser(services, getElement('screen'));
  window.fakeServices = services;
  createRoot(getElement('system-ui')).render(<SystemUi services={services} />);
  createRoot(getElement('panel')).render(<Panel services={services} />);
  createRoot(getElement('app')).render(<App services={services} />);
}

startPreview().catch((error: unknown) => {
  Object.assign(getElement('loading'), { role: 'alert', textContent: String(error) });
  console.error(error);
});
