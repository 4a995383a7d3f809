import { useContext, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Sheet } from './Sheet';
import { UnsavedInputContext } from './unsavedInput';

/**
 * Asks before a notification or link discards input. If a sheet is already open, that sheet shows the
 * question, because iOS can freeze when one modal opens while another fades.
 */
export function InterruptionSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { question } = useContext(UnsavedInputContext);

  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);

  return question && <Sheet title={t('common.discardTitle')} onClose={question.stay} />;
}
