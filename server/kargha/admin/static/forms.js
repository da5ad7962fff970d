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

let hasUnsavedInput = document.querySelector('[data-unsaved]') !== null;

for (const form of document.querySelectorAll('form[method=post]')) {
  let isConfirmed = false;

  form.addEventListener('submit', async (event) => {
    if (isConfirmed || !form.dataset.confirm) {
      hasUnsavedInput &&= !form.hasAttribute('data-warn-unsaved');
      form.ariaBusy = String(!hasUnsavedInput);
      return;
    }
    event.preventDefault();
    isConfirmed = await askForConfirmation(form.dataset.confirm, event.submitter.textContent);
    if (isConfirmed) form.requestSubmit(event.submitter);
    // The page outlives a submission that is stopped or gone back from; the next one asks again.
    isConfirmed = false;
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
