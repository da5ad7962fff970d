// Adds and removes rows for new sizes in the rug form.

const rows = document.querySelector('#variant-rows');
const template = document.querySelector('#new-variant-row');
// WTForms orders rows by the index in their field names, and allows gaps.
let nextIndex = rows.children.length;

document.querySelector('#add-variant').addEventListener('click', () => {
  const row = template.content.querySelector('tr').cloneNode(true);
  while (rows.querySelector(`[name^="variants-${nextIndex}-"]`)) nextIndex += 1;
  for (const input of row.querySelectorAll('input')) {
    input.name = input.name.replace('INDEX', nextIndex);
    input.id = input.name;
  }
  rows.append(row);
  row.querySelector('input').focus();
});

rows.addEventListener('click', (event) => {
  event.target.closest('[data-remove-row]')?.closest('tr').remove();
});
