// Confirmation, the session check, double-submit protection and the unsaved-input warning.

import { verifySession } from './session.js';

function askForConfirmation(question, confirmLabel) {
  const dialog = document.querySelector('#confirmation');
  dialog.querySelector('p').textContent = question;
  dialog.querySelector('[value=confirm]').textContent = confirmLabel;
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => resolve(dialog.returnValue === 'confirm'), {
      once: true,
    });
  });
}

async function canSubmit(form, submitter) {
  const question = form.dataset.confirm;
  if (question && !(await askForConfirmation(question, submitter.textContent))) return false;
  return form.id === 'sign-in' || verifySession(form);
}

let hasUnsavedInput = document.querySelector('[data-unsaved]') !== null;

for (const form of document.querySelectorAll('form[method=post]')) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    form.ariaBusy = 'true';
    if (!(await canSubmit(form, event.submitter))) {
      form.ariaBusy = 'false';
      return;
    }
    hasUnsavedInput &&= !form.hasAttribute('data-warn-unsaved');
    // Another form's unsaved input makes the browser ask, and the user may stay on the page.
    form.ariaBusy = String(!hasUnsavedInput);
    // Unlike requestSubmit, submit fires no second event, but it ignores the pressed button.
    if (event.submitter?.hasAttribute('formaction')) form.action = event.submitter.formAction;
    form.submit();
  });

  form.addEventListener('input', () => {
    hasUnsavedInput ||= form.hasAttribute('data-warn-unsaved');
  });

  // The browser restores the page as it was left when the user goes back.
  window.addEventListener('pageshow', () => {
    form.ariaBusy = 'false';
  });
}

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput) event.preventDefault();
});
