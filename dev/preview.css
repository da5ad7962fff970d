/* react-native-web 0.21 ignores `thumbColor` on a switch that is on, and paints it teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
