/* Tables, notices, images and the dashboard's figures. */

.table-frame {
  overflow-x: auto;
}
.card.table-frame {
  padding: 4px 24px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px;
  text-align: left;
}
tr > :first-child {
  padding-left: 0;
}
tr > :last-child {
  padding-right: 0;
}
th,
th a {
  color: var(--color-foreground-muted);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
[aria-sort='ascending']::after {
  content: '↑';
}
[aria-sort='descending']::after {
  content: '↓';
}
tbody tr + tr,
thead + tbody tr {
  border-top: 1px solid var(--color-border);
}
.table-frame:has(#variant-rows:empty) {
  display: none;
}
.editable tr {
  border: 0;
}
.editable :is(th, td) {
  padding: 4px;
}
.editable td input:not([type='checkbox']) {
  min-width: 88px;
}
.amount {
  text-align: right;
  white-space: nowrap;
}
.totals {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 4px;
  padding-top: 16px;
  border-top: 1px solid var(--color-border);
}
.totals dd {
  text-align: right;
}

.badge,
.notice {
  --tone: var(--color-foreground-muted);
  background: color-mix(in srgb, var(--tone) 9%, var(--color-surface));
  color: var(--tone);
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  font: 600 13px/18px var(--font-body);
  vertical-align: middle;
  white-space: nowrap;
}
.notice {
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 25%, transparent);
  border-radius: var(--radius-control);
  overflow-wrap: anywhere;
}
.info {
  --tone: var(--color-link);
}
.success {
  --tone: var(--color-success);
}
.warning {
  --tone: var(--color-warning);
}
.error {
  --tone: var(--color-error);
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(140px, 22%), 1fr));
  gap: 16px;
}
.figure {
  display: grid;
  gap: 4px;
  color: inherit;
}
a.figure:hover {
  border-color: var(--color-primary);
  text-decoration: none;
}
.figure strong {
  font: 600 32px/40px var(--font-heading);
  font-variant-numeric: lining-nums;
}
.figure.urgent strong {
  color: var(--color-error);
}
.bar-chart {
  width: 100%;
  height: 96px;
  fill: var(--color-primary);
}
.axis {
  display: flex;
  justify-content: space-between;
  margin-top: -8px;
}

.timeline li {
  position: relative;
  padding: 0 0 16px 24px;
}
.timeline li::before {
  position: absolute;
  top: 6px;
  left: 0;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--color-primary);
  content: '';
}
.timeline li:not(:last-child)::after {
  position: absolute;
  top: 20px;
  bottom: -2px;
  left: 4px;
  border-left: 2px solid var(--color-border);
  content: '';
}
.timeline .hint {
  float: right;
}
.timeline img {
  display: block;
  max-height: 160px;
  margin-top: 8px;
  border-radius: var(--radius-control);
}

.media-object {
  display: flex;
  align-items: center;
  gap: 12px;
}
.thumbnail {
  flex: none;
  width: 48px;
  height: 60px;
  padding: 4px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--color-image-background);
}
.thumbnail img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.thumbnail.cover {
  padding: 0;
}
.thumbnail.cover img {
  object-fit: cover;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(176px, 1fr));
  gap: 16px;
}
.tiles:not(:has(li)) {
  display: none;
}
.tiles.large {
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
}
.tiles.small {
  grid-template-columns: repeat(auto-fill, 112px);
  gap: 8px;
}
.tiles :is(img, video) {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  aspect-ratio: 4 / 5;
  border-radius: var(--radius-control);
  object-fit: cover;
}
.tiles .actions {
  gap: 0;
}
.swatches {
  display: flex;
  gap: 16px;
  font-size: 13px;
  text-align: center;
}
.swatches svg {
  display: block;
  width: 44px;
}
.stars {
  color: var(--color-warning);
  letter-spacing: 2px;
}

.canvas {
  display: grid;
  place-items: center;
  min-height: 240px;
  padding: 24px;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-image-background);
}
.canvas img {
  display: block;
  max-width: 100%;
  max-height: 600px;
}
.marked-image:not([hidden]) + .placeholder {
  display: none;
}
.marked-image {
  position: relative;
  cursor: crosshair;
  user-select: none;
  touch-action: none;
}
.marked-image svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: visible;
}
.marked-image polygon {
  fill: none;
  stroke: var(--color-primary);
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}
.marked-image .filled {
  fill: color-mix(in srgb, var(--color-primary) 20%, transparent);
}
.marked-image .shade {
  fill: color-mix(in srgb, var(--color-image-background) 70%, transparent);
  fill-rule: evenodd;
}
.handle {
  position: absolute;
  display: grid;
  place-content: center;
  width: 28px;
  height: 28px;
  border: 2px solid var(--color-on-primary);
  border-radius: 50%;
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 600;
  cursor: grab;
  translate: -50% -50%;
}

.select-all {
  margin-right: auto;
  padding-left: 25px;
}
.review {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
}
.review > .stack {
  flex: 1 1 240px;
}

.results {
  gap: 8px;
  max-height: 360px;
  overflow-y: auto;
}
.results:empty {
  display: none;
}
progress {
  width: 100%;
  accent-color: var(--color-primary);
}
