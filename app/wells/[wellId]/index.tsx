import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

export default function WellHome(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  return <Redirect href={`/wells/${wellId}/live`} />;
}
