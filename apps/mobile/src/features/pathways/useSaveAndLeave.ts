import type { Draft } from '@mendalong/shared/contracts/drafts';
import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui/Toast';
import type { Edit } from './edits';
import { useDraftWriter } from './useDraftWriter';

/** Saves an edit and goes back, or on to `next`. */
export function useSaveAndLeave(
  draft: Draft
): (edit: Edit, next?: NavigationAction) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const writer = useDraftWriter(draft);

  return async (edit, next = CommonActions.goBack()) => {
    await writer.save(edit);
    showToast(t('pathways.saved'));
    // On a slow link, the user may have left already.
    if (navigation.isFocused()) navigation.dispatch(next);
  };
}
