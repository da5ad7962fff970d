import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MeasureFloorScreen } from '@/screens/MeasureFloorScreen';
import { ReelScreen } from '@/screens/ReelScreen';
import { RoomPreviewScreen } from '@/screens/RoomPreviewScreen';

import { renderScreenLayout, SLIDE_UP } from './screenOptions';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RoomPreview" component={RoomPreviewScreen} options={SLIDE_UP} />
      <Stack.Screen name="MeasureFloor" component={MeasureFloorScreen} options={SLIDE_UP} />
      <Stack.Screen name="Reel" component={ReelScreen} options={SLIDE_UP} />
    </Stack.Navigator>
  );
}
