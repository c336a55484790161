import type { Dialogs } from '@/services/device/dialogs';

const DIALOG_STYLE =
  'color-scheme: light dark; width: 240px; padding: 20px; border: 1px solid #8886; border-radius: 16px;' +
  'font: 14px system-ui; text-align: center';
const BUTTON_STYLE = 'margin: 8px 4px 0; padding: 10px 14px; border: 0; border-radius: 8px';

function createElement(tagName: string, textContent: string, style = ''): HTMLElement {
  const element = Object.assign(document.createElement(tagName), { textContent });
  element.style.cssText = style;
  return element;
}

/** An HTML dialog in place of the system alert. */
export const fakeDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      const dialog = Object.assign(document.createElement('dialog'), {
        role: 'alertdialog',
        ariaLabel: title,
      });
      const close = (isConfirmed: boolean) => {
        dialog.remove();
        resolve(isConfirmed);
      };
      const cancelButton = createElement('button', cancelLabel, BUTTON_STYLE);
      const confirmButton = createElement('button', confirmLabel, BUTTON_STYLE);
      cancelButton.onclick = dialog.oncancel = () => close(false);
      confirmButton.onclick = () => close(true);
      dialog.style.cssText = DIALOG_STYLE;
      dialog.append(createElement('b', title), createElement('p', message));
      dialog.append(cancelButton, confirmButton);
      document.body.append(dialog);
      dialog.showModal();
    }),
};
