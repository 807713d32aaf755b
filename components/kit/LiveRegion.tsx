import { useNavigation } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

interface LiveRegionProps {
  /** The status that `children` show. Empty when there is none. */
  announcement: string;
  isAnnouncedOnMount?: boolean;
  className?: string;
  children: ReactNode;
}

/** A status that screen readers speak when it changes. iOS has no live regions, so there it is announced. */
export function LiveRegion({
  announcement,
  isAnnouncedOnMount,
  className,
  children,
}: LiveRegionProps): ReactElement {
  const navigation = useNavigation();
  const previousAnnouncement = useRef(isAnnouncedOnMount ? '' : announcement);

  useEffect(() => {
    if (Platform.OS !== 'ios' || announcement === previousAnnouncement.current) return;
    previousAnnouncement.current = announcement;
    if (announcement && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    }
  }, [announcement, navigation]);

  return (
    <View role="status" aria-live="polite" className={className}>
      {children}
    </View>
  );
}
