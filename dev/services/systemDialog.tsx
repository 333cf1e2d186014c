import './systemDialog.css';

import {createRoot} from 'react-dom/client';

interface SystemDialogOptions {
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Stands in for a dialog of the operating system. Resolves to whether it was confirmed. */
export async function showSystemDialog({
  message,
  confirmLabel,
  cancelLabel,
}: SystemDialogOptions): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = 'System dialog';
  document.body.append(dialog);

  const root = createRoot(dialog);
  root.render(
    <form method="dialog">
      <small>A phone shows its own dialog here</small>
      <p>{message}</p>
      <button className="preview-button primary" value="confirm">
        {confirmLabel}
      </button>
      <button className="preview-button" value="cancel">
        {cancelLabel}
      </button>
    </form>,
  );
  dialog.showModal();
  await new Promise(resolve => dialog.addEventListener('close', resolve));

  root.unmount();
  dialog.remove();
  return dialog.returnValue === 'confirm';
}
