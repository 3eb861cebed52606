import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { takeOutOfTabOrder } from '@/services/tabOrder';

/** Painting the map afresh would slow each save of this form. */
const OPENS_OVER_PAINT = 'burial/new';

/** Puts a screen that another covers out of reach on the web, and keeps its layout. */
export function Coverable({ children }: { children: ReactElement }): ReactElement {
  const { key } = useRoute();
  const standing = useNavigationState(({ routes, index }) => {
    if (routes[index]?.key === key) return 'in front';
    return routes[index]?.name === OPENS_OVER_PAINT ? 'painted' : 'hidden';
  });
  const view = useRef<View>(null);
  useEffect(
    () => (standing === 'painted' ? takeOutOfTabOrder(view.current) : undefined),
    [standing],
  );
  return (
    <View
      ref={view}
      className={`flex-1 ${standing === 'hidden' ? 'web:[content-visibility:hidden]' : ''}`}
    >
      {children}
    </View>
  );
}
