import { useEffect, useState } from 'react';
import { useStackNavigation } from '../navigation/screenParams';
import { hideSnackbar } from '../stores/snackbarStore';
import type { RouteDetail } from '../types/route';
import { useEditRoute, type ApplyEdit } from './queries/useEditRoute';

interface EditorScreen {
  /** The route as it was when the editor opened. */
  detail: RouteDetail;
  /** Unmount UnsavedEditGuard while this is true, or it would block the closing. */
  isClosing: boolean;
  /** Applies the edit and closes the screen, which stays open after a failure. */
  saveAndClose: (...edit: Parameters<ApplyEdit>) => Promise<void>;
  discardAndClose: () => void;
}

/** The life cycle of a screen that makes one edit and then closes. */
export function useEditorScreen(initialDetail: RouteDetail): EditorScreen {
  const navigation = useStackNavigation();
  const [detail] = useState(initialDetail);
  const [isClosing, setIsClosing] = useState(false);
  const applyEdit = useEditRoute(detail);

  // Undoing an earlier edit now would change the route under the editor.
  useEffect(hideSnackbar, []);

  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  async function saveAndClose(...edit: Parameters<ApplyEdit>): Promise<void> {
    if (await applyEdit(...edit)) {
      setIsClosing(true);
    }
  }

  return { detail, isClosing, saveAndClose, discardAndClose: () => setIsClosing(true) };
}
