import { Stack } from 'expo-router';

import { useStackOptions } from './use-stack-options';

export function StackLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
