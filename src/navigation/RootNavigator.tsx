import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AddressesScreen } from '@/screens/AddressesScreen';
import { AddressFormScreen } from '@/screens/AddressFormScreen';
import { CartScreen } from '@/screens/CartScreen';
import { ContactScreen } from '@/screens/ContactScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { DeletionScheduledScreen } from '@/screens/DeletionScheduledScreen';
import { KeepAccountScreen } from '@/screens/KeepAccountScreen';
import { MeasureFloorScreen } from '@/screens/MeasureFloorScreen';
import { NotificationSettingsScreen } from '@/screens/NotificationSettingsScreen';
import { OrderConfirmedScreen } from '@/screens/OrderConfirmedScreen';
import { OrderDetailScreen } from '@/screens/OrderDetailScreen';
import { OrdersScreen } from '@/screens/OrdersScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ProductScreen } from '@/screens/ProductScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { ReelScreen } from '@/screens/ReelScreen';
import { ReviewsScreen } from '@/screens/ReviewsScreen';
import { RoomPreviewScreen } from '@/screens/RoomPreviewScreen';
import { RoomSnapScreen } from '@/screens/RoomSnapScreen';
import { RugComparisonScreen } from '@/screens/RugComparisonScreen';
import { ShippingAndReturnsScreen } from '@/screens/ShippingAndReturnsScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { StudioQuestionScreen } from '@/screens/StudioQuestionScreen';
import { WriteReviewScreen } from '@/screens/WriteReviewScreen';

import { MainTabs } from './MainTabs';
import { renderScreenLayout, SLIDE_UP, SLIDE_UP_NO_SWIPE } from './screenOptions';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Product" component={ProductScreen} />
      <Stack.Screen name="RoomPreview" component={RoomPreviewScreen} options={SLIDE_UP_NO_SWIPE} />
      <Stack.Screen name="MeasureFloor" component={MeasureFloorScreen} options={SLIDE_UP} />
      <Stack.Screen name="RoomSnap" component={RoomSnapScreen} />
      <Stack.Screen name="StudioQuestion" component={StudioQuestionScreen} />
      <Stack.Screen name="Reel" component={ReelScreen} options={SLIDE_UP} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="OrderConfirmed" component={OrderConfirmedScreen} />
      <Stack.Screen name="Orders" component={OrdersScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="RugComparison" component={RugComparisonScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="AddressForm" component={AddressFormScreen} />
      <Stack.Screen name="ShippingAndReturns" component={ShippingAndReturnsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="DeletionScheduled" component={DeletionScheduledScreen} />
      <Stack.Screen name="KeepAccount" component={KeepAccountScreen} />
    </Stack.Navigator>
  );
}
