/* Kargha's fonts and color tokens, for every server-rendered page. The values match the app's theme. */

@font-face {
  font-family: 'Playfair Display';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/playfair-display-600.woff2') format('woff2');
}

@font-face {
  font-family: 'Source Sans 3';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/source-sans-3-400.woff2') format('woff2');
}

@font-face {
  font-family: 'Source Sans 3';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/source-sans-3-600.woff2') format('woff2');
}

:root {
  color-scheme: dark light;
  --font-heading: 'Playfair Display', Georgia, serif;
  --font-body: 'Source Sans 3', system-ui, sans-serif;
  --radius-control: 12px;
  --radius-card: 16px;
  --color-background: light-dark(#faf6f0, #1a130f);
  --color-surface: light-dark(#ffffff, #261d17);
  --color-surface-raised: light-dark(#efe6d9, #342920);
  --color-image-background: light-dark(#efe6d9, #2e241d);
  --color-border: light-dark(rgb(46 31 21 / 13%), rgb(246 239 230 / 12%));
  --color-foreground: light-dark(#2e1f15, #f6efe6);
  --color-foreground-muted: light-dark(#6b5949, #bbac9c);
  --color-primary: light-dark(#a8461f, #e8895f);
  --color-on-primary: light-dark(#ffffff, #24130a);
  --color-link: light-dark(#33607f, #93b7d1);
  --color-success: light-dark(#3b6e4c, #8dbb96);
  --color-warning: light-dark(#87590a, #e5b85f);
  --color-error: light-dark(#b0302a, #f2948a);
}
