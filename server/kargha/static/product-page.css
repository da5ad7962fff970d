* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 1200px;
  margin-inline: auto;
  padding-inline: 20px;
  background: var(--color-background);
  color: var(--color-foreground);
  font: 1rem/1.5 var(--font-body);
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
.wordmark {
  font-family: var(--font-heading);
  font-weight: 600;
  font-variant-numeric: lining-nums;
  line-height: 1.18;
}

h1 {
  font-size: clamp(2rem, 5vw, 2.75rem);
  text-wrap: balance;
}

h2 {
  margin-bottom: 12px;
  font-size: 1.375rem;
}

h3 {
  margin-top: 10px;
  font-size: 1.0625rem;
}

strong,
dd {
  font-weight: 600;
}

ul {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--color-link);
  outline-offset: 2px;
}

footer {
  margin-top: 48px;
  padding-block: 24px 40px;
  border-top: 1px solid var(--color-border);
  text-align: center;
}

.muted {
  color: var(--color-foreground-muted);
}

.prose {
  white-space: pre-line;
}

.star,
.made-to-order {
  color: var(--color-warning);
}

.in-stock {
  color: var(--color-success);
}

.overline {
  color: var(--color-foreground-muted);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 1.4px;
  text-transform: uppercase;
}

.masthead,
.price-row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 16px;
}

.masthead {
  padding-block: 20px;
}

.wordmark,
.price {
  font-size: 1.5rem;
  font-weight: 600;
}

.card {
  padding: 20px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.tile,
.photo {
  position: relative;
  display: block;
  aspect-ratio: 4 / 5;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-image-background);
}

.tile img,
.photo img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.tile img {
  padding: 8%;
  object-fit: contain;
  filter: drop-shadow(0 6px 10px rgb(26 19 15 / 35%));
}

.photo img {
  object-fit: cover;
}

.photo figcaption {
  position: absolute;
  inset: auto auto 10px 10px;
  max-width: calc(100% - 20px);
  padding: 3px 10px;
  border-radius: var(--radius-control);
  background: var(--color-surface);
  font-size: 0.8125rem;
}

.product,
.details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 28px;
}

.summary {
  display: grid;
  gap: 8px;
}

.gallery {
  display: grid;
  grid-auto-columns: min(88%, 420px);
  grid-auto-flow: column;
  gap: 12px;
  margin-inline: -20px;
  padding-inline: 20px;
  overflow-x: auto;
  scroll-padding-inline: 20px;
  scroll-snap-type: x mandatory;
}

.gallery figure {
  scroll-snap-align: start;
}

.gallery:has(> :only-child) {
  grid-auto-columns: 100%;
}

.app-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
}

.button {
  display: grid;
  flex: 1 1 130px;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  font-weight: 600;
  text-align: center;
}

.button.primary {
  flex-basis: 100%;
  border: 0;
  background: var(--color-primary);
  color: var(--color-on-primary);
}

a:is(:hover, :active) {
  opacity: 0.88;
}

.sizes li {
  display: grid;
  grid-template-columns: auto auto;
  justify-content: space-between;
  column-gap: 16px;
  padding-block: 10px;
  border-top: 1px solid var(--color-border);
}

.sizes li > :nth-child(even) {
  text-align: right;
}

.sizes span {
  font-size: 0.875rem;
}

.facts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
}

.notice {
  display: grid;
  gap: 8px;
  max-width: 440px;
  margin: 24px auto 0;
  text-align: center;
}

.notice .tile {
  width: 160px;
  margin: 0 auto 16px;
}

.suggestions {
  margin-top: 48px;
}

.suggestions ul {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px 12px;
}

@media (min-width: 860px) {
  .product {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    gap: 48px;
  }

  .gallery {
    grid-auto-flow: row;
    grid-template-columns: 1fr 1fr;
    margin-inline: 0;
    padding-inline: 0;
  }

  .gallery > :first-child:nth-last-child(odd) {
    grid-column: span 2;
    aspect-ratio: 1;
  }

  .suggestions ul {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
