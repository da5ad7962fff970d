// Uploads images one request at a time, so that any number fits and each gets its own result.

import { verifySession } from './session.js';

const form = document.querySelector('#image-form');
const progress = form.querySelector('progress');
const results = form.querySelector('ul');

async function uploadImage(file) {
  const body = new FormData(form);
  body.append('image', file);
  try {
    const response = await fetch(form.action, { method: 'POST', body });
    return await response.json();
  } catch {
    return { isAdded: false, message: 'The upload failed. Reload the page and try again.' };
  }
}

function showResult(file, { isAdded, message }) {
  const item = document.createElement('li');
  item.className = `notice ${isAdded ? 'success' : 'error'}`;
  item.textContent = `${file.name}: ${message}`;
  // Failures go first, where a long list cannot hide them.
  if (isAdded) results.append(item);
  else results.prepend(item);
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  if (!(await verifySession(form))) return;
  const files = [...form.elements.images.files];
  form.ariaBusy = 'true';
  results.replaceChildren();
  Object.assign(progress, { hidden: false, max: files.length, value: 0 });
  for (const file of files) {
    showResult(file, await uploadImage(file));
    progress.value += 1;
  }
  form.ariaBusy = 'false';
  form.reset();
});
