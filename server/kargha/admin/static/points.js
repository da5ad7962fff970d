// Draggable handles on an image. Each is bound to two number inputs that hold percentages.

export function movePoint(area, point, event) {
  const bounds = area.getBoundingClientRect();
  const toPercent = (fraction) => (Math.min(Math.max(fraction, 0), 1) * 100).toFixed(1);
  point.x.value = toPercent((event.clientX - bounds.left) / bounds.width);
  point.y.value = toPercent((event.clientY - bounds.top) / bounds.height);
  point.x.dispatchEvent(new Event('input', { bubbles: true }));
}

/** `points` holds an `{ x, y }` pair of inputs per handle; `drawOutline` runs after each change. */
export function bindHandles(area, points, drawOutline) {
  area.querySelectorAll('.handle').forEach((handle, index) => {
    const point = points[index];
    const draw = () => {
      handle.style.left = `${point.x.value}%`;
      handle.style.top = `${point.y.value}%`;
      drawOutline();
    };
    point.x.addEventListener('input', draw);
    point.y.addEventListener('input', draw);
    handle.addEventListener('pointerdown', (event) => handle.setPointerCapture(event.pointerId));
    handle.addEventListener('pointermove', (event) => {
      if (handle.hasPointerCapture(event.pointerId)) movePoint(area, point, event);
    });
    draw();
  });
}
