import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '@/lib/dialogs';

/** Asks before a form with unsaved typing is left. Call the result before leaving after a save. */
export function useLeaveWarning(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: 'Leave without saving?',
        message: 'What you typed here will be lost.',
        action: 'Leave',
        dismiss: 'Keep editing',
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
