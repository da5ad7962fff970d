import { View } from 'react-native';

import type { OrderDetail } from '@/services/api/generatedApi';
import { buildTimeline } from '@/utils/orders';

import { TimelineRow } from './TimelineRow';

export function OrderTimeline({ order }: { order: OrderDetail }) {
  const steps = buildTimeline(order);
  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineRow key={step.event?.id ?? step.status} step={step} nextStep={steps[index + 1]} />
      ))}
    </View>
  );
}
