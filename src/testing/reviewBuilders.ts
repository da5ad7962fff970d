import type {
  OwnReview,
  PublicReview,
  ReviewableLine,
  ReviewableLinePage,
  ReviewPage,
  ReviewPhoto,
} from '@/services/api/generatedApi';

export function buildReviewPhoto(name: string): ReviewPhoto {
  return {
    thumbnailUrl: `https://media.test/${name}/card.webp`,
    url: `https://media.test/${name}/gallery.webp`,
  };
}

export function buildReview(overrides: Partial<PublicReview> = {}): PublicReview {
  return {
    id: '1',
    stars: 5,
    body: 'The pile is dense and the colours are deep.',
    authorName: 'Test C.',
    verified: true,
    shape: 'rectangle',
    widthCm: 160,
    lengthCm: 230,
    photos: [],
    createdAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}

/** A page that holds all of a rug's reviews. */
export function buildReviewPage(
  items: PublicReview[],
  overrides: Partial<ReviewPage> = {},
): ReviewPage {
  const starTotal = items.reduce((total, review) => total + review.stars, 0);
  return {
    items,
    totalCount: items.length,
    nextCursor: null,
    summary: {
      ratingAvg: items.length > 0 ? starTotal / items.length : 0,
      ratingCount: items.length,
      distribution: [5, 4, 3, 2, 1].map((stars) => ({
        stars,
        reviewCount: items.filter((review) => review.stars === stars).length,
      })),
      photoReviewCount: items.filter((review) => review.photos.length > 0).length,
    },
    ...overrides,
  };
}

export function buildOwnReview(overrides: Partial<OwnReview> = {}): OwnReview {
  const { id, stars, body, photos, createdAt } = buildReview();
  return { id, status: 'pending', stars, body, photos, createdAt, ...overrides };
}

export function buildReviewableLine(overrides: Partial<ReviewableLine> = {}): ReviewableLine {
  return {
    orderLineId: '31',
    rugId: '1',
    rugName: 'Amer Medallion',
    shape: 'rectangle',
    widthCm: 160,
    lengthCm: 230,
    imageUrl: 'https://media.test/rug/card.webp',
    imagePlaceholder: '',
    imageAspectRatio: 0.7,
    review: null,
    ...overrides,
  };
}

export function buildLinePage(items: ReviewableLine[]): ReviewableLinePage {
  return { items, totalCount: items.length, nextCursor: null };
}
