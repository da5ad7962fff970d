/** Shows the payment page over the preview, as the phone's in-app browser would. */
import type { CheckoutBrowser } from '@/services/checkoutBrowser';

const DIALOG_STYLE =
  'width:100vw;height:100vh;max-width:none;max-height:none;margin:0;padding:0;border:0;' +
  'display:flex;flex-direction:column;background:#f2f2f7;font:15px system-ui,sans-serif';
const BUTTON_STYLE =
  'align-self:flex-start;min-height:48px;padding:0 20px;border:0;background:none;' +
  'color:#0058d0;font:inherit;font-weight:600';

let openDialog: HTMLDialogElement | undefined;

function createBrowserDialog(checkoutUrl: string): HTMLDialogElement {
  const dialog = document.createElement('dialog');
  dialog.style.cssText = DIALOG_STYLE;
  dialog.ariaLabel = 'In-app browser';

  const closeButton = document.createElement('button');
  closeButton.style.cssText = BUTTON_STYLE;
  closeButton.textContent = 'Close browser';
  closeButton.addEventListener('click', () => dialog.close());

  const frame = document.createElement('iframe');
  frame.style.cssText = 'flex:1;border:0;background:#fff';
  frame.title = 'Payment page';
  frame.src = checkoutUrl;

  dialog.append(closeButton, frame);
  return dialog;
}

export const checkoutBrowser: CheckoutBrowser = {
  open(checkoutUrl) {
    const dialog = createBrowserDialog(checkoutUrl);
    openDialog = dialog;
    document.body.append(dialog);
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve();
      });
    });
  },

  close() {
    openDialog?.close();
  },
};
