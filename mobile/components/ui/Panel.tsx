import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A padded card on the page. */
export function Panel({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`gap-3 rounded-xl bg-card p-4 ${className}`} {...props} />;
}
