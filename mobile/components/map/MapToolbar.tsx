import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export const TOOLBAR_HEIGHT = 48;

interface Props {
  /** It keeps its room, but can't be reached while the sheet lies over it. */
  hidden?: boolean;
  tools: ReactNode;
  children?: ReactNode;
}

export function MapToolbar({ hidden, tools, children }: Props): ReactElement {
  return (
    <View
      aria-hidden={hidden}
      className={`flex-row items-center px-1 ${hidden ? 'web:invisible' : ''}`}
      style={{ height: TOOLBAR_HEIGHT }}
    >
      <View className="flex-1 flex-row items-center">{tools}</View>
      {children}
    </View>
  );
}
