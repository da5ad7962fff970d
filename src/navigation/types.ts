import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StudioQuestion } from '@/utils/studioQuestions';

export type MainTabParamList = {
  Home: undefined;
  Search: { categoryId?: string; query?: string } | undefined;
  Studio: { palette?: string[] } | undefined;
  Wishlist: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<MainTabParamList> | undefined;
  /** `rugId` is an id or a slug. */
  Product: { rugId: string; variantId?: string };
  RoomPreview: { rugId: string; variantId?: string };
  MeasureFloor: undefined;
  RoomSnap: undefined;
  /** With `isEditing`, the question leads back to the matches instead of on to the next. */
  StudioQuestion: { question: StudioQuestion; isEditing?: boolean };
  Reel: { rugId: string };
  Cart: undefined;
  OrderConfirmed: { orderId: string };
  Orders: undefined;
  OrderDetail: { orderId: string };
  Reviews: { rugId: string };
  WriteReview: { orderLineId: string; rugId: string };
  RugComparison: { rugIds: string[] };
  SignIn: undefined;
  Profile: undefined;
  NotificationSettings: undefined;
  ShippingAndReturns: undefined;
  Privacy: undefined;
  Contact: undefined;
  DeleteAccount: undefined;
  DeletionScheduled: { deletionScheduledAt: string; undeliveredOrderCount: number };
  KeepAccount: { deletionScheduledAt: string };
  Addresses: undefined;
  AddressForm: { addressId?: string } | undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof MainTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<MainTabParamList, Name>,
  RootStackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
