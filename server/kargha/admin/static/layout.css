/* Page frame and typography. The color and font tokens come from brand.css. */

:root {
  color-scheme: light;
}
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-foreground);
  font: 15px/22px var(--font-body);
  font-variant-numeric: lining-nums;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
  padding: 0;
}
ul,
ol {
  list-style: none;
}
h1,
h2 {
  font-family: var(--font-heading);
  font-weight: 600;
}
h1 {
  font-size: 32px;
  line-height: 40px;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 19px;
  line-height: 26px;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--color-link);
  font-weight: 600;
  text-decoration: none;
}
a:hover,
p a {
  text-decoration: underline;
}
address {
  font-style: normal;
}
:focus-visible {
  outline: 2px solid var(--color-link);
  outline-offset: 2px;
}

.muted,
.hint,
.overline {
  color: var(--color-foreground-muted);
}
.hint {
  font-size: 13px;
  line-height: 18px;
}
.overline {
  font: 600 11px/16px var(--font-body);
  letter-spacing: 1.4px;
  text-transform: uppercase;
}
p + .overline {
  margin-top: 12px;
}
.nowrap {
  white-space: nowrap;
}
.user-text {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}
.shell > main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1240px;
  padding: 32px 40px 48px;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 32px 16px 16px;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
}
.brand {
  display: grid;
  padding: 0 12px;
  color: inherit;
  font: 600 28px/36px var(--font-heading);
}
.brand:hover {
  text-decoration: none;
}
.sidebar nav {
  display: grid;
  gap: 2px;
}
.sidebar nav a {
  padding: 11px 12px;
  border-radius: var(--radius-control);
  color: var(--color-foreground-muted);
  white-space: nowrap;
}
.sidebar nav a:hover {
  background: var(--color-background);
  text-decoration: none;
}
.sidebar nav a[aria-current] {
  background: var(--color-surface-raised);
  color: var(--color-foreground);
}
.account {
  margin-top: auto;
  overflow-wrap: anywhere;
}
.account > span {
  display: block;
  padding: 0 12px;
}

.centered {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 20px;
}
.centered .card {
  width: min(400px, 100%);
  padding: 32px;
}
.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread,
.notice.actions {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 7fr) minmax(0, 5fr);
  align-items: start;
  gap: 16px;
}
.columns.even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.card .columns {
  gap: 24px;
}
.narrow {
  max-width: 640px;
}
.card {
  padding: 20px 24px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

@media (max-width: 960px) {
  .shell,
  .columns,
  .columns.even {
    grid-template-columns: minmax(0, 1fr);
  }
  .shell {
    grid-template-rows: auto 1fr;
  }
  .shell > main {
    padding: 20px;
  }
  .sidebar {
    position: static;
    gap: 8px;
    height: auto;
    padding: 16px 8px 8px;
    border-bottom: 1px solid var(--color-border);
  }
  .sidebar nav {
    display: flex;
    overflow-x: auto;
  }
  .account {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
}
