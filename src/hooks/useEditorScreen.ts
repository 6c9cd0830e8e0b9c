import { useEffect, useState } from 'react';
import { useStackNavigation } from '../navigation/screenParams';
import { hideSnackbar } from '../stores/snackbarStore';
import type { RouteDetail } from '../types/route';
import { useEditRoute, type ApplyEdit } from './queries/useEditRoute';

interface EditorScreen {
  /** The route as it was when the editor opened. */
  detail: RouteDetail;
  /** True from a successful save until the screen has closed. Unmount UnsavedEditGuard then. */
  isSaved: boolean;
  /** Applies the edit and closes the screen, which stays open after a failure. */
  saveAndClose: (...edit: Parameters<ApplyEdit>) => Promise<void>;
}

/** The life cycle of a screen that makes one edit and then closes. */
export function useEditorScreen(initialDetail: RouteDetail): EditorScreen {
  const navigation = useStackNavigation();
  const [detail] = useState(initialDetail);
  const [isSaved, setIsSaved] = useState(false);
  const applyEdit = useEditRoute(detail);

  // Undoing an earlier edit now would change the route under the editor.
  useEffect(hideSnackbar, []);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveAndClose(...edit: Parameters<ApplyEdit>): Promise<void> {
    if (await applyEdit(...edit)) {
      setIsSaved(true);
    }
  }

  return { detail, isSaved, saveAndClose };
}
