/* Buttons, fields and tabs. */

.button,
::file-selector-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: var(--color-foreground);
  font: 600 15px/22px var(--font-body);
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
  text-decoration: none;
}
.button:disabled,
[aria-busy='true'] .button {
  opacity: 0.6;
  pointer-events: none;
}
.button.primary {
  border-color: transparent;
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.button.danger {
  border-color: currentcolor;
  color: var(--color-error);
}
.button.text {
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--color-link);
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid color-mix(in srgb, var(--color-foreground) 30%, transparent);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: inherit;
  font: inherit;
}
textarea {
  min-height: 88px;
  max-height: 60vh;
  field-sizing: content;
  resize: vertical;
}
select {
  padding-right: 32px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentcolor 50%) right 17px center / 5px 5px no-repeat,
    linear-gradient(-45deg, transparent 50%, currentcolor 50%) right 12px center / 5px 5px no-repeat,
    var(--color-surface);
}
::placeholder {
  color: var(--color-foreground-muted);
}
[aria-invalid='true'] {
  border-color: var(--color-error);
}
[type='checkbox'] {
  flex: none;
  width: 20px;
  min-height: 20px;
  margin: 0;
  accent-color: var(--color-primary);
}
[type='file'] {
  padding: 4px;
  border-style: dashed;
  color: var(--color-foreground-muted);
}
::file-selector-button {
  min-height: 34px;
  margin-right: 12px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--color-surface-raised);
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field > label,
legend {
  padding: 0;
  font-size: 13px;
  font-weight: 600;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(96px, 1fr));
  gap: 12px;
}
.field-error {
  color: var(--color-error);
  font-size: 13px;
  line-height: 18px;
}
.checkbox {
  display: flex;
  align-items: center;
  align-self: end;
  gap: 8px;
  min-height: 44px;
}
.stack > .checkbox {
  align-self: start;
}
.choices ul {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
}
.choices li {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
}
.inline-form {
  display: flex;
  align-items: end;
  gap: 8px;
  max-width: 560px;
}
.inline-form .field {
  flex: 1;
}
.save-bar {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  border-top: 1px solid var(--color-border);
  background: var(--color-background);
}
form:not(:has([value='shipped']:checked)) .shipping-fields {
  display: none;
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  cursor: pointer;
}
summary::after {
  flex: none;
  width: 8px;
  height: 8px;
  border: solid currentcolor;
  border-width: 0 2px 2px 0;
  content: '';
  rotate: 45deg;
}
[open] > summary {
  margin-bottom: 16px;
}
[open] > summary::after {
  rotate: 225deg;
}

.toolbar {
  display: grid;
  gap: 12px;
}
.toolbar form {
  display: flex;
  gap: 8px;
  max-width: 480px;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.tabs a {
  padding: 6px 11px;
  border: 1px solid var(--color-border);
  border-radius: 18px;
  color: inherit;
  font-weight: 400;
}
.tabs a:hover {
  background: var(--color-surface-raised);
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--color-foreground);
  color: var(--color-background);
  font-weight: 600;
}
.pager {
  display: flex;
  align-items: center;
  gap: 8px;
}
.pager span {
  margin-right: auto;
}

dialog {
  max-width: 420px;
  color: inherit;
}
dialog::backdrop {
  background: rgb(46 31 21 / 45%);
}
dialog .actions {
  justify-content: end;
}
