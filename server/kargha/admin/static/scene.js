import { bindHandles, movePoint } from './points.js';

const area = document.querySelector('#floor-area');
const fields = document.querySelector('#scene-form').elements;
const corners = [0, 1, 2, 3].map((index) => ({
  x: fields[`corners-${index}-x`],
  y: fields[`corners-${index}-y`],
}));
let nextCornerIndex = 0;

bindHandles(area, corners, () => {
  const outline = corners.map(({ x, y }) => `${Number(x.value)},${Number(y.value)}`).join(' ');
  area.querySelector('polygon').setAttribute('points', outline);
});

area.addEventListener('click', (event) => {
  if (event.target.closest('.handle')) return;
  movePoint(area, corners[nextCornerIndex], event);
  nextCornerIndex = (nextCornerIndex + 1) % corners.length;
});

fields.photo.addEventListener('change', () => {
  const [file] = fields.photo.files;
  if (!file) return;
  area.querySelector('img').src = URL.createObjectURL(file);
  area.hidden = false;
  nextCornerIndex = 0;
});

const variantSelect = document.querySelector('#preview-variant');

function showPreview() {
  document.querySelector('#scene-preview').src = variantSelect.value;
}

if (variantSelect) {
  variantSelect.addEventListener('change', showPreview);
  showPreview();
}
