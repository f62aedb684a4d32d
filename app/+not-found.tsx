import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/frame';
import { EmptyState } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="map-marker-question-outline"
        message="There is nothing at this address"
        action={{ label: 'Go to the wells', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
