import { bindHandles } from './points.js';

const area = document.querySelector('#crop-area');

if (area) {
  const { left, top, right, bottom } = document.querySelector('#crop-form').elements;
  const corners = [
    { x: left, y: top },
    { x: right, y: bottom },
  ];
  bindHandles(area, corners, () => {
    const outline = [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ]
      .map(([x, y]) => `${Number(x.value)},${Number(y.value)}`)
      .join(' ');
    area.querySelector('polygon').setAttribute('points', outline);
    area.querySelector('.shade').setAttribute('d', `M0,0H100V100H0Z M${outline}Z`);
  });
}
