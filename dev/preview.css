/* react-native-web 0.21 ignores `thumbColor` on a switch that is on, and paints it teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* A phone keeps a covered screen laid out. The browser's stack sets `display: none`, under which
   FlashList measures every card as empty and loses its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden !important;
}
