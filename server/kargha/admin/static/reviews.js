document.querySelector('#select-all')?.addEventListener('change', (event) => {
  for (const checkbox of document.querySelectorAll('[type=checkbox][name=review_id]')) {
    checkbox.checked = event.target.checked;
  }
});
