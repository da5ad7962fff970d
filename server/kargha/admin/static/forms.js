// Confirmation, double-submit protection and the unsaved-input warning for every form.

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

let hasUnsavedInput = false;

for (const form of document.querySelectorAll('form[method=post]')) {
  let isConfirmed = !form.dataset.confirm;

  form.addEventListener('submit', async (event) => {
    if (isConfirmed) {
      hasUnsavedInput &&= !form.hasAttribute('data-warn-unsaved');
      form.ariaBusy = String(!hasUnsavedInput);
      return;
    }
    event.preventDefault();
    isConfirmed = await askForConfirmation(form.dataset.confirm, event.submitter.textContent);
    if (isConfirmed) form.requestSubmit(event.submitter);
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
