* { box-sizing: border-box; }
body { margin: 0; background: #fff; color: #2e1f15; font: 15px/1.45 system-ui, sans-serif; }
header, main { max-width: 520px; margin: 0 auto; padding: 16px 20px; }
header { display: flex; align-items: baseline; justify-content: space-between; padding-bottom: 0; }
h1 { margin: 20px 0 8px; font-size: 20px; }
dl, dd { margin: 0; }
dl div { display: flex; justify-content: space-between; gap: 16px; padding: 3px 0; }
dd { white-space: nowrap; }
label { display: block; margin-bottom: 6px; font-size: 13px; font-weight: 600; }
input, button { min-height: 52px; border-radius: 12px; color: inherit; font: inherit; }
input { width: 100%; padding: 0 14px; border: 1px solid #8c7c6d; font-size: 17px; }
input:focus { outline: 2px solid #a8461f; outline-offset: -1px; }
input[aria-invalid] { border-color: #b0302a; }
button { cursor: pointer; }
.muted { color: #6b5949; font-size: 13px; font-weight: 400; }
.test-banner { margin: 0; padding: 8px; background: #fbefd5; color: #6b4505; font-size: 13px; text-align: center; }
.shop-name { font: 600 26px Georgia, serif; }
.summary { padding: 14px 16px; border-radius: 16px; background: #faf6f0; }
.quantity { display: block; }
.amounts { margin-top: 10px; padding-top: 10px; border-top: 1px solid #e4dbd0; }
.total { font-size: 18px; font-weight: 700; }
.delivery { display: flex; align-items: baseline; gap: 16px; margin-top: 12px; padding: 12px 16px; border: 1px solid #e4dbd0; border-radius: 16px; }
.delivery .muted { white-space: nowrap; }
.error { margin: 6px 0 0; color: #b0302a; font-size: 13px; }
.test-cards { display: flex; flex-wrap: wrap; gap: 8px; margin: 12px 0 20px; }
.test-cards button { flex: 1 1 160px; border: 1px dashed #8c7c6d; background: none; font-size: 13px; }
.test-cards .muted { display: block; font-size: 12px; }
.submit { width: 100%; border: 0; background: #a8461f; color: #fff; font-size: 17px; font-weight: 600; }
.notice { padding: 24px 0 16px; text-align: center; }
.notice svg { width: 56px; fill: none; stroke: #3b6e4c; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
