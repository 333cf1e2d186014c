import './polyfills';

import {registerRootComponent} from 'expo';

import {App} from '@/App';
import {loadFonts} from '@/theme/loadFonts';

import {FramePage} from './frame/FramePage';
import {isSampleRequested, loadSampleOnce} from './previewData';
import {createBrowserServices} from './services/createBrowserServices';

const MIN_FRAME_PAGE_WIDTH = 760;

/** A wide window shows the frame page, whose phone-sized iframe loads this entry point again. */
async function startPreview(): Promise<void> {
  // The sample receipt is drawn in the app's font, before the app starts.
  await loadFonts();
  if (window.innerWidth >= MIN_FRAME_PAGE_WIDTH) {
    registerRootComponent(FramePage);
    return;
  }
  document.body.classList.toggle('framed', window.frameElement !== null);
  if (isSampleRequested()) await loadSampleOnce();
  const services = await createBrowserServices();
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
