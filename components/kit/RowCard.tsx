import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';

/** A card of related rows, split by hairlines. The first child must always render. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false} className="px-card py-1">
      {Children.map(
        children,
        (row, index) =>
          row && <View className={clsx('py-3', index > 0 && 'border-t border-line')}>{row}</View>,
      )}
    </Card>
  );
}
