/** expo-image's `placeholder` prop. The API sends an empty ThumbHash for a picture without one. */
export function toImagePlaceholder(thumbhash: string): { thumbhash: string } | undefined {
  return thumbhash ? { thumbhash } : undefined;
}
