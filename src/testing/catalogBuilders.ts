import type { Home, RugCard, RugDetail, Shop, Variant } from '@/services/api/generatedApi';

const MEDIA_URL = 'https://api.kargha.test/media';

export function buildRugCard(overrides: Partial<RugCard> = {}): RugCard {
  const id = overrides.id ?? '1';
  return {
    id,
    slug: 'amer-medallion',
    name: 'Amer Medallion',
    imageUrl: `${MEDIA_URL}/${id}/card.webp`,
    imagePlaceholder: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    imageAspectRatio: 0.68,
    fromPriceCents: 8900,
    variantCount: 3,
    colorFamily: 'red',
    materials: ['wool'],
    shape: 'rectangle',
    ratingAvg: 4.9,
    ratingCount: 48,
    ...overrides,
  };
}

export function buildVariant(overrides: Partial<Variant> = {}): Variant {
  return {
    id: '12',
    sku: 'AMER-160230',
    widthCm: 160,
    lengthCm: 230,
    priceCents: 54_900,
    currency: 'USD',
    stock: 5,
    leadTimeWeeks: 10,
    ...overrides,
  };
}

/** A rug in three sizes: 11 (60 × 90), 12 (160 × 230) and 13 (240 × 300, made to order). */
export function buildRug(overrides: Partial<RugDetail> = {}): RugDetail {
  const card = buildRugCard(overrides);
  const galleryUrl = `${MEDIA_URL}/${card.id}/gallery.webp`;
  return {
    ...card,
    active: true,
    description: 'A madder-red field around an indigo medallion.',
    categories: [{ id: 'oriental', name: 'Oriental' }],
    colors: [{ hex: '#9c3b2e', share: 1 }],
    knotsPerSqIn: 100,
    origin: 'Bhadohi, Uttar Pradesh',
    careNotes: 'Vacuum without a beater bar.',
    variants: [
      buildVariant({ id: '11', sku: 'AMER-060090', widthCm: 60, lengthCm: 90, priceCents: 8900 }),
      buildVariant(),
      buildVariant({
        id: '13',
        sku: 'AMER-240300',
        widthCm: 240,
        lengthCm: 300,
        priceCents: 109_000,
        stock: 0,
      }),
    ],
    gallery: [
      {
        kind: 'top_down',
        url: galleryUrl,
        isVisualization: false,
        roomType: null,
        variantId: null,
      },
    ],
    imageUrls: [galleryUrl],
    textureUrl: `${MEDIA_URL}/${card.id}/texture.png`,
    reelVideoUrls: [],
    shareUrl: `https://kargha.test/products/${card.slug}`,
    ...overrides,
  };
}

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  return {
    supportEmail: 'care@example.com',
    shippingCents: 0,
    dispatchMinDays: 3,
    dispatchMaxDays: 5,
    transitMinDays: 5,
    transitMaxDays: 10,
    returnWindowDays: 30,
    shippingPolicy: 'Every rug ships insured.',
    returnsPolicy: 'Return a rug in its original condition.',
    privacyPolicy: 'Room photos stay on your phone.',
    discountTiers: [
      { minSubtotalCents: 50_000, discountPct: 10 },
      { minSubtotalCents: 100_000, discountPct: 20 },
      { minSubtotalCents: 200_000, discountPct: 30 },
    ],
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    hero: {
      rugId: '1',
      rugName: 'Amer Medallion',
      imageUrl: `${MEDIA_URL}/1/room.jpg`,
      imagePlaceholder: '',
      isVisualization: true,
    },
    categories: [
      {
        id: 'oriental',
        name: 'Oriental',
        sortOrder: 1,
        heroImageUrl: `${MEDIA_URL}/1/card.webp`,
        relatedCategoryIds: [],
        rugCount: 214,
      },
    ],
    newRugs: [buildRugCard({ id: '2', slug: 'monsoon', name: 'Monsoon' })],
    topRatedRugs: [buildRugCard({ id: '3', slug: 'pushkar', name: 'Pushkar' })],
    rugCount: 1200,
    ratingAvg: 4.8,
    ratingCount: 3412,
    ...overrides,
  };
}
