import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'health',
  'session',
  'account',
  'accountDeletion',
  'addresses',
  'addressRules',
  'storefront',
  'search',
  'scenes',
  'cart',
  'wishlist',
  'orders',
  'checkout',
  'reviews',
  'ownReviews',
  'reviewUploads',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: ['session'],
      }),
      verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ['session'],
      }),
      deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
        query: () => ({ url: `/auth/session`, method: 'DELETE' }),
        invalidatesTags: ['session'],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: (queryArg) => ({
          url: `/auth/session/push-token`,
          method: 'PUT',
          body: queryArg.pushTokenRequest,
        }),
        invalidatesTags: ['session'],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['account'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({
          url: `/account`,
          method: 'PATCH',
          body: queryArg.accountUpdate,
        }),
        invalidatesTags: ['account'],
      }),
      getDeletionSummary: build.query<GetDeletionSummaryApiResponse, GetDeletionSummaryApiArg>({
        query: () => ({ url: `/account/deletion` }),
        providesTags: ['accountDeletion'],
      }),
      requestAccountDeletion: build.mutation<
        RequestAccountDeletionApiResponse,
        RequestAccountDeletionApiArg
      >({
        query: () => ({ url: `/account/deletion`, method: 'POST' }),
        invalidatesTags: ['accountDeletion'],
      }),
      cancelAccountDeletion: build.mutation<
        CancelAccountDeletionApiResponse,
        CancelAccountDeletionApiArg
      >({
        query: () => ({ url: `/account/deletion`, method: 'DELETE' }),
        invalidatesTags: ['account', 'accountDeletion'],
      }),
      listAddresses: build.query<ListAddressesApiResponse, ListAddressesApiArg>({
        query: () => ({ url: `/addresses` }),
        providesTags: ['addresses'],
      }),
      createAddress: build.mutation<CreateAddressApiResponse, CreateAddressApiArg>({
        query: (queryArg) => ({
          url: `/addresses`,
          method: 'POST',
          body: queryArg.addressInput,
        }),
        invalidatesTags: ['addresses'],
      }),
      updateAddress: build.mutation<UpdateAddressApiResponse, UpdateAddressApiArg>({
        query: (queryArg) => ({
          url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
          method: 'PUT',
          body: queryArg.addressInput,
        }),
        invalidatesTags: ['addresses'],
      }),
      deleteAddress: build.mutation<DeleteAddressApiResponse, DeleteAddressApiArg>({
        query: (queryArg) => ({
          url: `/addresses/${encodeURIComponent(String(queryArg.addressId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['addresses'],
      }),
      getAddressRules: build.query<GetAddressRulesApiResponse, GetAddressRulesApiArg>({
        query: () => ({ url: `/address-rules` }),
        providesTags: ['addressRules'],
      }),
      getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
        query: () => ({ url: `/home` }),
        providesTags: ['storefront'],
      }),
      getShop: build.query<GetShopApiResponse, GetShopApiArg>({
        query: () => ({ url: `/shop` }),
        providesTags: ['storefront'],
      }),
      listCategories: build.query<ListCategoriesApiResponse, ListCategoriesApiArg>({
        query: () => ({ url: `/categories` }),
        providesTags: ['storefront'],
      }),
      getRug: build.query<GetRugApiResponse, GetRugApiArg>({
        query: (queryArg) => ({
          url: `/rugs/${encodeURIComponent(String(queryArg.rugId))}`,
        }),
        providesTags: ['storefront'],
      }),
      listSimilarRugs: build.query<ListSimilarRugsApiResponse, ListSimilarRugsApiArg>({
        query: (queryArg) => ({
          url: `/rugs/${encodeURIComponent(String(queryArg.rugId))}/similar`,
        }),
        providesTags: ['storefront'],
      }),
      getCatalogIndex: build.query<GetCatalogIndexApiResponse, GetCatalogIndexApiArg>({
        query: () => ({ url: `/catalog/index` }),
        providesTags: ['storefront'],
      }),
      listRugs: build.query<ListRugsApiResponse, ListRugsApiArg>({
        query: (queryArg) => ({
          url: `/rugs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            color: queryArg.color,
            shape: queryArg.shape,
            material: queryArg.material,
            sizeBand: queryArg.sizeBand,
            categoryId: queryArg.categoryId,
            minPriceCents: queryArg.minPriceCents,
            maxPriceCents: queryArg.maxPriceCents,
            inStock: queryArg.inStock,
            sort: queryArg.sort,
          },
        }),
        providesTags: ['search'],
      }),
      searchRugs: build.query<SearchRugsApiResponse, SearchRugsApiArg>({
        query: (queryArg) => ({
          url: `/search`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            color: queryArg.color,
            shape: queryArg.shape,
            material: queryArg.material,
            sizeBand: queryArg.sizeBand,
            categoryId: queryArg.categoryId,
            minPriceCents: queryArg.minPriceCents,
            maxPriceCents: queryArg.maxPriceCents,
            inStock: queryArg.inStock,
            sort: queryArg.sort,
            q: queryArg.q,
          },
        }),
        providesTags: ['search'],
      }),
      listSuggestions: build.query<ListSuggestionsApiResponse, ListSuggestionsApiArg>({
        query: (queryArg) => ({
          url: `/search/suggestions`,
          params: {
            q: queryArg.q,
          },
        }),
        providesTags: ['search'],
      }),
      getReel: build.query<GetReelApiResponse, GetReelApiArg>({
        query: (queryArg) => ({
          url: `/rugs/${encodeURIComponent(String(queryArg.rugId))}/reel`,
        }),
        providesTags: ['scenes'],
      }),
      listVariantScenes: build.query<ListVariantScenesApiResponse, ListVariantScenesApiArg>({
        query: (queryArg) => ({
          url: `/variants/${encodeURIComponent(String(queryArg.variantId))}/scenes`,
        }),
        providesTags: ['scenes'],
      }),
      getCart: build.query<GetCartApiResponse, GetCartApiArg>({
        query: () => ({ url: `/cart` }),
        providesTags: ['cart'],
      }),
      setCartLine: build.mutation<SetCartLineApiResponse, SetCartLineApiArg>({
        query: (queryArg) => ({
          url: `/cart/items/${encodeURIComponent(String(queryArg.variantId))}`,
          method: 'PUT',
          body: queryArg.cartLineRequest,
        }),
        invalidatesTags: ['cart'],
      }),
      deleteCartLine: build.mutation<DeleteCartLineApiResponse, DeleteCartLineApiArg>({
        query: (queryArg) => ({
          url: `/cart/items/${encodeURIComponent(String(queryArg.variantId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['cart'],
      }),
      mergeCart: build.mutation<MergeCartApiResponse, MergeCartApiArg>({
        query: (queryArg) => ({
          url: `/cart/merge`,
          method: 'POST',
          body: queryArg.guestCart,
        }),
        invalidatesTags: ['cart'],
      }),
      quoteCart: build.mutation<QuoteCartApiResponse, QuoteCartApiArg>({
        query: (queryArg) => ({
          url: `/cart/quote`,
          method: 'POST',
          body: queryArg.guestCart,
        }),
        invalidatesTags: ['cart'],
      }),
      getWishlist: build.query<GetWishlistApiResponse, GetWishlistApiArg>({
        query: () => ({ url: `/wishlist` }),
        providesTags: ['wishlist'],
      }),
      setSavedRug: build.mutation<SetSavedRugApiResponse, SetSavedRugApiArg>({
        query: (queryArg) => ({
          url: `/wishlist/items/${encodeURIComponent(String(queryArg.rugId))}`,
          method: 'PUT',
          body: queryArg.savedRugRequest,
        }),
        invalidatesTags: ['wishlist'],
      }),
      deleteSavedRug: build.mutation<DeleteSavedRugApiResponse, DeleteSavedRugApiArg>({
        query: (queryArg) => ({
          url: `/wishlist/items/${encodeURIComponent(String(queryArg.rugId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['wishlist'],
      }),
      mergeWishlist: build.mutation<MergeWishlistApiResponse, MergeWishlistApiArg>({
        query: (queryArg) => ({
          url: `/wishlist/merge`,
          method: 'POST',
          body: queryArg.guestWishlist,
        }),
        invalidatesTags: ['wishlist'],
      }),
      quoteWishlist: build.mutation<QuoteWishlistApiResponse, QuoteWishlistApiArg>({
        query: (queryArg) => ({
          url: `/wishlist/quote`,
          method: 'POST',
          body: queryArg.guestWishlist,
        }),
        invalidatesTags: ['wishlist'],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['orders'],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ['orders'],
      }),
      createCheckout: build.mutation<CreateCheckoutApiResponse, CreateCheckoutApiArg>({
        query: (queryArg) => ({
          url: `/checkout`,
          method: 'POST',
          body: queryArg.checkoutRequest,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['orders', 'checkout'],
      }),
      listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
        query: (queryArg) => ({
          url: `/rugs/${encodeURIComponent(String(queryArg.rugId))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            sort: queryArg.sort,
            stars: queryArg.stars,
            hasPhotos: queryArg.hasPhotos,
          },
        }),
        providesTags: ['reviews'],
      }),
      listReviewableLines: build.query<ListReviewableLinesApiResponse, ListReviewableLinesApiArg>({
        query: (queryArg) => ({
          url: `/reviews/lines`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            rugId: queryArg.rugId,
            orderId: queryArg.orderId,
          },
        }),
        providesTags: ['ownReviews'],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>({
        query: (queryArg) => ({
          url: `/reviews`,
          method: 'POST',
          body: queryArg.reviewRequest,
        }),
        invalidatesTags: ['ownReviews'],
      }),
      uploadReviewPhotos: build.mutation<UploadReviewPhotosApiResponse, UploadReviewPhotosApiArg>({
        query: (queryArg) => ({
          url: `/reviews/photos`,
          method: 'POST',
          body: queryArg.reviewPhotoForm,
        }),
        invalidatesTags: ['reviewUploads'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type VerifySignInCodeApiResponse = /** status 200 OK */ SignInResult;
export type VerifySignInCodeApiArg = {
  signInRequest: SignInRequest;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRequest: PushTokenRequest;
};
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 OK */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type GetDeletionSummaryApiResponse = /** status 200 OK */ DeletionSummary;
export type GetDeletionSummaryApiArg = void;
export type RequestAccountDeletionApiResponse = /** status 200 OK */ ScheduledDeletion;
export type RequestAccountDeletionApiArg = void;
export type CancelAccountDeletionApiResponse = unknown;
export type CancelAccountDeletionApiArg = void;
export type ListAddressesApiResponse = /** status 200 OK */ SavedAddressList;
export type ListAddressesApiArg = void;
export type CreateAddressApiResponse = /** status 200 OK */ SavedAddress;
export type CreateAddressApiArg = {
  addressInput: AddressInput;
};
export type UpdateAddressApiResponse = /** status 200 OK */ SavedAddress;
export type UpdateAddressApiArg = {
  addressId: string;
  addressInput: AddressInput;
};
export type DeleteAddressApiResponse = unknown;
export type DeleteAddressApiArg = {
  addressId: string;
};
export type GetAddressRulesApiResponse = /** status 200 OK */ AddressRules;
export type GetAddressRulesApiArg = void;
export type GetHomeApiResponse = /** status 200 OK */ Home;
export type GetHomeApiArg = void;
export type GetShopApiResponse = /** status 200 OK */ Shop;
export type GetShopApiArg = void;
export type ListCategoriesApiResponse = /** status 200 OK */ CategoryList;
export type ListCategoriesApiArg = void;
export type GetRugApiResponse = /** status 200 OK */ RugDetail;
export type GetRugApiArg = {
  /** The rug's id or slug. */
  rugId: string;
};
export type ListSimilarRugsApiResponse = /** status 200 OK */ SimilarRugs;
export type ListSimilarRugsApiArg = {
  /** The rug's id or slug. */
  rugId: string;
};
export type GetCatalogIndexApiResponse = /** status 200 OK */ CatalogIndex;
export type GetCatalogIndexApiArg = void;
export type ListRugsApiResponse = /** status 200 OK */ RugListPage;
export type ListRugsApiArg = {
  cursor?: string | null;
  limit?: number;
  color?: ColorFamily[];
  shape?: Shape[];
  material?: Material[];
  sizeBand?: SizeBand[];
  categoryId?: string[];
  minPriceCents?: number | null;
  maxPriceCents?: number | null;
  inStock?: boolean;
  sort?: SortOrder;
};
export type SearchRugsApiResponse = /** status 200 OK */ SearchResults;
export type SearchRugsApiArg = {
  cursor?: string | null;
  limit?: number;
  color?: ColorFamily[];
  shape?: Shape[];
  material?: Material[];
  sizeBand?: SizeBand[];
  categoryId?: string[];
  minPriceCents?: number | null;
  maxPriceCents?: number | null;
  inStock?: boolean;
  sort?: SortOrder;
  q?: string;
};
export type ListSuggestionsApiResponse = /** status 200 OK */ Suggestions;
export type ListSuggestionsApiArg = {
  q: string;
};
export type GetReelApiResponse = /** status 200 OK */ Reel;
export type GetReelApiArg = {
  /** The rug's id or slug. */
  rugId: string;
};
export type ListVariantScenesApiResponse = /** status 200 OK */ VariantSceneList;
export type ListVariantScenesApiArg = {
  variantId: string;
};
export type GetCartApiResponse = /** status 200 OK */ Cart;
export type GetCartApiArg = void;
export type SetCartLineApiResponse = /** status 200 OK */ CartLine;
export type SetCartLineApiArg = {
  variantId: string;
  cartLineRequest: CartLineRequest;
};
export type DeleteCartLineApiResponse = unknown;
export type DeleteCartLineApiArg = {
  variantId: string;
};
export type MergeCartApiResponse = /** status 200 OK */ MergedCart;
export type MergeCartApiArg = {
  guestCart: GuestCart;
};
export type QuoteCartApiResponse = /** status 200 OK */ Cart;
export type QuoteCartApiArg = {
  guestCart: GuestCart;
};
export type GetWishlistApiResponse = /** status 200 OK */ Wishlist;
export type GetWishlistApiArg = void;
export type SetSavedRugApiResponse = /** status 200 OK */ SavedRug;
export type SetSavedRugApiArg = {
  rugId: string;
  savedRugRequest: SavedRugRequest;
};
export type DeleteSavedRugApiResponse = unknown;
export type DeleteSavedRugApiArg = {
  rugId: string;
};
export type MergeWishlistApiResponse = /** status 200 OK */ MergedWishlist;
export type MergeWishlistApiArg = {
  guestWishlist: GuestWishlist;
};
export type QuoteWishlistApiResponse = /** status 200 OK */ Wishlist;
export type QuoteWishlistApiArg = {
  guestWishlist: GuestWishlist;
};
export type ListOrdersApiResponse = /** status 200 OK */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetOrderApiResponse = /** status 200 OK */ OrderDetail;
export type GetOrderApiArg = {
  orderId: string;
};
export type CreateCheckoutApiResponse = /** status 200 OK */ CheckoutResponse;
export type CreateCheckoutApiArg = {
  'Idempotency-Key': string;
  checkoutRequest: CheckoutRequest;
};
export type ListReviewsApiResponse = /** status 200 OK */ ReviewPage;
export type ListReviewsApiArg = {
  /** The rug's id or slug. */
  rugId: string;
  cursor?: string | null;
  limit?: number;
  sort?: ReviewSort;
  stars?: number | null;
  /** True keeps only reviews with photos. */
  hasPhotos?: boolean;
};
export type ListReviewableLinesApiResponse = /** status 200 OK */ ReviewableLinePage;
export type ListReviewableLinesApiArg = {
  cursor?: string | null;
  limit?: number;
  rugId?: string | null;
  orderId?: string | null;
};
export type CreateReviewApiResponse = /** status 200 OK */ OwnReview;
export type CreateReviewApiArg = {
  reviewRequest: ReviewRequest;
};
export type UploadReviewPhotosApiResponse = /** status 200 OK */ UploadedReviewPhotos;
export type UploadReviewPhotosApiArg = {
  reviewPhotoForm: ReviewPhotoForm;
};
export type Health = {
  status: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  details: {
    [key: string]: any;
  };
};
export type ErrorResponse = {
  error: ErrorBody;
};
export type SignInCodeRequest = {
  email: string;
};
export type Account = {
  id: string;
  email: string;
  displayName: string;
  orderPushEnabled: boolean;
  orderEmailEnabled: boolean;
  createdAt: string;
  deletionRequestedAt: string | null;
  deletionScheduledAt: string | null;
};
export type SignInResult = {
  token: string;
  user: Account;
};
export type SignInRequest = {
  email: string;
  code: string;
};
export type PushTokenRequest = {
  token: string;
};
export type AccountUpdate = {
  displayName?: string | null;
  orderPushEnabled?: boolean | null;
  orderEmailEnabled?: boolean | null;
};
export type DeletionSummary = {
  gracePeriodDays: number;
  undeliveredOrderCount: number;
};
export type ScheduledDeletion = {
  deletionScheduledAt: string;
  undeliveredOrderCount: number;
};
export type SavedAddress = {
  id: string;
  recipientName: string;
  phone: string;
  line1: string;
  line2: string | null;
  city: string;
  region: string;
  postalCode: string;
  country: string;
  isDefault: boolean;
};
export type SavedAddressList = {
  items: SavedAddress[];
  totalCount: number;
  nextCursor: string | null;
};
export type AddressInput = {
  recipientName: string;
  phone: string;
  line1: string;
  line2?: string | null;
  city: string;
  region?: string;
  postalCode?: string;
  country: string;
  isDefault?: boolean;
};
export type Region = {
  code: string;
  name: string;
};
export type CountryRules = {
  code: string;
  name: string;
  regionType: 'state' | 'province' | 'county' | 'emirate';
  /** Empty where addresses have no region. */
  regions: Region[];
  postalCodeType: 'zip' | 'postal' | 'eircode';
  /** Matches an upper-case postal code. Null where addresses have none. */
  postalCodePattern: string | null;
  postalCodeExample: string;
};
export type AddressRules = {
  countries: CountryRules[];
  maxTextLength: number;
  maxAddressCount: number;
};
export type HomeHero = {
  rugId: string;
  rugName: string;
  imageUrl: string;
  imagePlaceholder: string;
  isVisualization: boolean;
};
export type CategoryTile = {
  id: string;
  name: string;
  sortOrder: number;
  heroImageUrl: string;
  relatedCategoryIds: string[];
  rugCount: number;
};
export type ColorFamily =
  | 'blue'
  | 'teal'
  | 'green'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'pink'
  | 'purple'
  | 'brown'
  | 'beige'
  | 'white'
  | 'grey'
  | 'black'
  | 'multi';
export type Material = 'wool' | 'silk' | 'jute';
export type Shape = 'rectangle' | 'round' | 'runner' | 'square';
export type RugCard = {
  id: string;
  slug: string;
  name: string;
  imageUrl: string;
  imagePlaceholder: string;
  imageAspectRatio: number;
  fromPriceCents: number;
  variantCount: number;
  colorFamily: ColorFamily;
  materials: Material[];
  shape: Shape;
  ratingAvg: number;
  ratingCount: number;
};
export type Home = {
  hero: HomeHero | null;
  categories: CategoryTile[];
  newRugs: RugCard[];
  topRatedRugs: RugCard[];
  rugCount: number;
  ratingAvg: number;
  ratingCount: number;
};
export type ShopDiscountTier = {
  minSubtotalCents: number;
  discountPct: number;
};
export type Shop = {
  supportEmail: string;
  shippingCents: number;
  dispatchMinDays: number;
  dispatchMaxDays: number;
  transitMinDays: number;
  transitMaxDays: number;
  returnWindowDays: number;
  shippingPolicy: string;
  returnsPolicy: string;
  privacyPolicy: string;
  discountTiers: ShopDiscountTier[];
};
export type CategoryList = {
  items: CategoryTile[];
  totalCount: number;
  nextCursor: string | null;
};
export type RugCategory = {
  id: string;
  name: string;
};
export type ColorShare = {
  hex: string;
  share: number;
};
export type Variant = {
  id: string;
  sku: string;
  widthCm: number;
  lengthCm: number;
  priceCents: number;
  currency: 'USD';
  stock: number;
  leadTimeWeeks: number;
};
export type RoomType =
  | 'living_room'
  | 'bedroom'
  | 'dining_room'
  | 'hallway'
  | 'entryway'
  | 'kitchen'
  | 'office'
  | 'nursery';
export type GalleryImage = {
  kind: 'top_down' | 'photo' | 'room' | 'close_up';
  url: string;
  isVisualization: boolean;
  roomType: RoomType | null;
  variantId: string | null;
};
export type RugDetail = {
  id: string;
  slug: string;
  name: string;
  imageUrl: string;
  imagePlaceholder: string;
  imageAspectRatio: number;
  fromPriceCents: number;
  variantCount: number;
  colorFamily: ColorFamily;
  materials: Material[];
  shape: Shape;
  ratingAvg: number;
  ratingCount: number;
  active: boolean;
  description: string;
  categories: RugCategory[];
  colors: ColorShare[];
  knotsPerSqIn: number | null;
  origin: string;
  careNotes: string;
  variants: Variant[];
  gallery: GalleryImage[];
  imageUrls: string[];
  textureUrl: string;
  reelVideoUrls: string[];
  shareUrl: string;
};
export type SimilarRugs = {
  items: RugCard[];
  totalCount: number;
  nextCursor: string | null;
};
export type IndexRug = {
  id: string;
  name: string;
  imageUrl: string;
  imagePlaceholder: string;
  imageAspectRatio: number;
  shape: Shape;
  materials: Material[];
  styleCategoryIds: string[];
  ratingAvg: number;
  ratingCount: number;
  /** Each is [hex, sharePct]. */
  colors: [string, number][];
  /** Each is [id, widthCm, lengthCm, priceCents]. */
  variants: [string, number, number, number][];
};
export type CatalogIndex = {
  categories: CategoryTile[];
  rugs: IndexRug[];
};
export type MatchedVariant = {
  id: string;
  widthCm: number;
  lengthCm: number;
};
export type RugListItem = {
  id: string;
  slug: string;
  name: string;
  imageUrl: string;
  imagePlaceholder: string;
  imageAspectRatio: number;
  fromPriceCents: number;
  variantCount: number;
  colorFamily: ColorFamily;
  materials: Material[];
  shape: Shape;
  ratingAvg: number;
  ratingCount: number;
  matchedVariant: MatchedVariant | null;
};
export type RugListPage = {
  items: RugListItem[];
  totalCount: number;
  nextCursor: string | null;
};
export type SizeBand = 'small' | 'medium' | 'large' | 'oversize';
export type SortOrder = 'relevance' | 'price_asc' | 'price_desc' | 'newest';
export type FacetCount = {
  value: string;
  count: number;
};
export type Facets = {
  colors: FacetCount[];
  shapes: FacetCount[];
  materials: FacetCount[];
  sizeBands: FacetCount[];
  categoryIds: FacetCount[];
};
export type TermKind =
  | 'color'
  | 'shape'
  | 'material'
  | 'category'
  | 'size_band'
  | 'size'
  | 'price'
  | 'low_price'
  | 'in_stock'
  | 'room'
  | 'need'
  | 'keyword';
export type TermStatus = 'applied' | 'dropped' | 'overridden';
export type QueryTerm = {
  kind: TermKind;
  /** Empty for the size, price, low_price and in_stock kinds. */
  value: string;
  isNegated: boolean;
  status: TermStatus;
  queryWithoutTerm: string;
};
export type SpellingCorrection = {
  original: string;
  corrected: string;
};
export type QueryInterpretation = {
  colors: ColorFamily[];
  shapes: Shape[];
  materials: Material[];
  categoryIds: string[];
  roomType: RoomType | null;
  widthCm: number | null;
  lengthCm: number | null;
  minPriceCents: number | null;
  maxPriceCents: number | null;
  keywords: string[];
  terms: QueryTerm[];
  corrections: SpellingCorrection[];
};
export type SoldSize = {
  widthCm: number | null;
  lengthCm: number;
};
export type SearchResults = {
  items: RugListItem[];
  totalCount: number;
  nextCursor: string | null;
  facets: Facets;
  parsedQuery: QueryInterpretation;
  /** Replaces a requested size that is not sold. */
  nearestSize: SoldSize | null;
  /** Empty unless no rug matches. */
  nearbyCategories: CategoryTile[];
};
export type Suggestions = {
  queries: string[];
  rugs: RugCard[];
};
export type ReelItem = {
  id: string;
  videoUrl: string | null;
  pictureUrl: string;
  isVisualization: boolean;
  roomType: RoomType | null;
  variantId: string | null;
};
export type Reel = {
  items: ReelItem[];
  totalCount: number;
  nextCursor: string | null;
};
export type VariantScene = {
  id: string;
  name: string;
  roomType: RoomType;
  imageUrl: string;
  isFitting: boolean;
};
export type VariantSceneList = {
  items: VariantScene[];
  totalCount: number;
  nextCursor: string | null;
};
export type CartLine = {
  variantId: string;
  qty: number;
  rug: RugCard;
  widthCm: number;
  lengthCm: number;
  unitPriceCents: number;
  /** Stock plus the customer's own reservation. Further units are made to order. */
  availableQty: number;
  leadTimeWeeks: number;
  isRetired: boolean;
  addedAt: string;
};
export type Cart = {
  items: CartLine[];
};
export type CartLineRequest = {
  qty: number;
};
export type MergedCart = {
  items: CartLine[];
  /** Guest lines that were over the limit or unknown. */
  omittedCount: number;
};
export type GuestCartLine = {
  variantId: string;
  qty: number;
};
export type GuestCart = {
  items: GuestCartLine[];
};
export type SavedRug = {
  rug: RugCard;
  /** The chosen size, while it is sold. */
  variant: Variant | null;
  shareUrl: string;
  isRetired: boolean;
  addedAt: string;
};
export type Wishlist = {
  items: SavedRug[];
};
export type SavedRugRequest = {
  variantId?: string | null;
};
export type MergedWishlist = {
  items: SavedRug[];
  /** Guest rugs that were over the limit or unknown. */
  omittedCount: number;
};
export type GuestSavedRug = {
  rugId: string;
  variantId?: string | null;
};
export type GuestWishlist = {
  items: GuestSavedRug[];
};
export type OrderStatus =
  | 'pending_payment'
  | 'paid'
  | 'weaving'
  | 'finishing'
  | 'shipped'
  | 'delivered'
  | 'cancelled'
  | 'refunded';
export type OrderItem = {
  id: string;
  rugId: string;
  variantId: string;
  rugName: string;
  shape: Shape;
  widthCm: number;
  lengthCm: number;
  unitPriceCents: number;
  qty: number;
  madeToOrderQty: number;
  leadTimeWeeks: number;
  imageUrl: string;
  imagePlaceholder: string;
  imageAspectRatio: number;
};
export type OrderSummary = {
  id: string;
  orderNumber: string;
  status: OrderStatus;
  /** Money arrived, but staff must check it. */
  isPaymentUnderReview: boolean;
  createdAt: string;
  subtotalCents: number;
  discountPct: number;
  discountCents: number;
  /** The subtotal minus the discount. */
  totalCents: number;
  shippingCents: number;
  taxCents: number;
  /** What was charged, with shipping and tax. */
  receivedCents: number;
  refundedCents: number;
  estimatedDeliveryFrom: string;
  estimatedDeliveryTo: string;
  items: OrderItem[];
};
export type OrderPage = {
  items: OrderSummary[];
  totalCount: number;
  nextCursor: string | null;
};
export type OrderAddress = {
  recipientName: string;
  phone: string;
  line1: string;
  line2: string | null;
  city: string;
  region: string;
  postalCode: string;
  country: string;
};
export type CancellationReason =
  'expired' | 'replaced' | 'address_rejected' | 'checkout_rejected' | 'account_deleted' | 'staff';
export type OrderEventKind = 'status_change' | 'estimate_revision' | 'partial_refund';
export type OrderTimelineEvent = {
  id: string;
  kind: OrderEventKind;
  /** The order's status after the event. */
  status: OrderStatus;
  occurredAt: string;
  note: string | null;
  photoUrl: string | null;
  refundCents: number | null;
};
export type OrderDetail = {
  id: string;
  orderNumber: string;
  status: OrderStatus;
  /** Money arrived, but staff must check it. */
  isPaymentUnderReview: boolean;
  createdAt: string;
  subtotalCents: number;
  discountPct: number;
  discountCents: number;
  /** The subtotal minus the discount. */
  totalCents: number;
  shippingCents: number;
  taxCents: number;
  /** What was charged, with shipping and tax. */
  receivedCents: number;
  refundedCents: number;
  estimatedDeliveryFrom: string;
  estimatedDeliveryTo: string;
  items: OrderItem[];
  address: OrderAddress | null;
  paymentRef: string | null;
  /** Set while the payment can be resumed. */
  checkoutUrl: string | null;
  cancellationReason: CancellationReason | null;
  carrier: string | null;
  trackingNumber: string | null;
  trackingUrl: string | null;
  /** Oldest first. */
  events: OrderTimelineEvent[];
};
export type CheckoutResponse = {
  orderId: string;
  checkoutUrl: string;
};
export type CheckoutItem = {
  variantId: string;
  qty: number;
  /** The price that the shopper saw. */
  unitPriceCents: number;
  /** The units that the shopper saw as made to order. Omit it to accept any. */
  madeToOrderQty?: number | null;
};
export type CheckoutRequest = {
  addressId: string;
  items: CheckoutItem[];
};
export type ReviewPhoto = {
  thumbnailUrl: string;
  url: string;
};
export type PublicReview = {
  id: string;
  stars: number;
  body: string;
  /** Empty when the customer gave no name. */
  authorName: string;
  verified: boolean;
  shape: Shape;
  widthCm: number;
  lengthCm: number;
  photos: ReviewPhoto[];
  createdAt: string;
};
export type StarCount = {
  stars: number;
  reviewCount: number;
};
export type RatingSummary = {
  ratingAvg: number;
  ratingCount: number;
  /** Five entries, most stars first. */
  distribution: StarCount[];
  photoReviewCount: number;
};
export type ReviewPage = {
  items: PublicReview[];
  totalCount: number;
  nextCursor: string | null;
  /** Covers all published reviews, whatever the filter. */
  summary: RatingSummary;
};
export type ReviewSort = 'newest' | 'highest' | 'lowest';
export type ReviewStatus = 'pending' | 'published' | 'rejected';
export type OwnReview = {
  id: string;
  status: ReviewStatus;
  stars: number;
  body: string;
  photos: ReviewPhoto[];
  createdAt: string;
};
export type ReviewableLine = {
  orderLineId: string;
  rugId: string;
  rugName: string;
  shape: Shape;
  widthCm: number;
  lengthCm: number;
  imageUrl: string;
  imagePlaceholder: string;
  imageAspectRatio: number;
  /** Null until the customer writes one. */
  review: OwnReview | null;
};
export type ReviewableLinePage = {
  items: ReviewableLine[];
  totalCount: number;
  nextCursor: string | null;
};
export type ReviewRequest = {
  orderLineId: string;
  stars: number;
  body: string;
  photoKeys?: string[];
};
export type UploadedReviewPhotos = {
  photoKeys: string[];
};
export type ReviewPhotoForm = {
  photos: Blob[];
};
export const {
  useGetHealthQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useDeleteSessionMutation,
  useRegisterPushTokenMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useGetDeletionSummaryQuery,
  useRequestAccountDeletionMutation,
  useCancelAccountDeletionMutation,
  useListAddressesQuery,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  useDeleteAddressMutation,
  useGetAddressRulesQuery,
  useGetHomeQuery,
  useGetShopQuery,
  useListCategoriesQuery,
  useGetRugQuery,
  useListSimilarRugsQuery,
  useGetCatalogIndexQuery,
  useListRugsQuery,
  useSearchRugsQuery,
  useListSuggestionsQuery,
  useGetReelQuery,
  useListVariantScenesQuery,
  useGetCartQuery,
  useSetCartLineMutation,
  useDeleteCartLineMutation,
  useMergeCartMutation,
  useQuoteCartMutation,
  useGetWishlistQuery,
  useSetSavedRugMutation,
  useDeleteSavedRugMutation,
  useMergeWishlistMutation,
  useQuoteWishlistMutation,
  useListOrdersQuery,
  useGetOrderQuery,
  useCreateCheckoutMutation,
  useListReviewsQuery,
  useListReviewableLinesQuery,
  useCreateReviewMutation,
  useUploadReviewPhotosMutation,
} = injectedRtkApi;
