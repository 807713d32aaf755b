import type { ReactElement } from 'react';

import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { IconDisc } from '@/components/kit/Icon';
import { Touchable } from '@/components/kit/Touchable';
import type { IconName } from '@/constants/icons';

interface NavigationRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A row of a RowCard that opens another screen. */
export function NavigationRow({ icon, title, detail, onPress }: NavigationRowProps): ReactElement {
  return (
    <Touchable className="min-h-touch justify-center" onPress={() => onPress()}>
      <DetailRow
        title={title}
        detail={detail}
        leading={<IconDisc name={icon} accent="action" size={36} />}
        trailing={<Chevron />}
      />
    </Touchable>
  );
}
