import {useState, type ReactNode} from 'react';

import {resetPreviewData, SAMPLE_PARAMETER} from '../previewData';
import {drawSampleReceipt} from '../sampleReceipt';

interface ControlPanelProps {
  isInBackground: boolean;
  onToggleBackground(): void;
}

export function ControlPanel({
  isInBackground,
  onToggleBackground,
}: ControlPanelProps): ReactNode {
  const [receiptUri] = useState(() =>
    drawSampleReceipt().toDataURL('image/jpeg'),
  );

  return (
    <aside className="control-panel" aria-label="Preview controls">
      <header>
        <h1>Okatte</h1>
        <p>A preview of the phone app. What you enter stays in this browser.</p>
      </header>
      <section>
        <h2>Data</h2>
        <p>Both replace what is in the app now.</p>
        <button
          className="preview-button primary"
          onClick={() => void restartPreview(`/?${SAMPLE_PARAMETER}`)}>
          Load sample household
        </button>
        <button
          className="preview-button"
          onClick={() => void restartPreview('/')}>
          Reset data
        </button>
      </section>
      <section>
        <h2>Receipt</h2>
        <figure>
          <img src={receiptUri} alt="Sample receipt" />
          <p>The camera sees this receipt. Save it to try choosing a photo.</p>
        </figure>
        <a
          className="preview-button"
          href={receiptUri}
          download="sample-receipt.jpg">
          Save sample receipt
        </a>
      </section>
      <section>
        <h2>Phone</h2>
        <button className="preview-button" onClick={onToggleBackground}>
          {isInBackground ? 'Return to the app' : 'Send to background'}
        </button>
      </section>
    </aside>
  );
}

async function restartPreview(url: string): Promise<void> {
  await resetPreviewData();
  location.replace(url);
}
