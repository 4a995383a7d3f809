import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '#components/ui/Toast.tsx';
import { useLeaving } from '#components/ui/useLeaving.ts';
import type { Edit } from './edits';
import { useDraftWriter } from './useDraftWriter';

interface SaveAndLeave {
  /** Saves an edit and goes back, or on to `next`. */
  saveAndLeave: (edit: Edit, next?: NavigationAction) => Promise<void>;
  isLeaving: boolean;
}

export function useSaveAndLeave(draft: Draft): SaveAndLeave {
  const { t } = useTranslation();
  const showToast = useToast();
  const writer = useDraftWriter(draft);
  const { isLeaving, leave } = useLeaving();

  return {
    isLeaving,
    saveAndLeave: async (edit, next) => {
      await writer.save(edit);
      showToast(t('pathways.saved'));
      leave(next);
    },
  };
}
