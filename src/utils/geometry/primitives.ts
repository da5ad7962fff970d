export interface Point {
  x: number;
  y: number;
}

export interface Dimensions {
  width: number;
  height: number;
}

export function computeDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The largest dimensions with the aspect ratio of `content` that fit inside `bounds`. */
export function fitInside(content: Dimensions, bounds: Dimensions): Dimensions {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
