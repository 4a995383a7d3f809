import { useTranslation } from 'react-i18next';
import { useFormat } from '#localization/useFormat.ts';
import type { HeldRecord } from '#store/deviceRecords.ts';

/** What helps somebody to recognise a record: Mar 1, 7:00 AM · User 2 */
export function useRecordCaption(): (record: HeldRecord) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ measuredAt, isDated, user }) => {
    const when = format.dateTime(measuredAt);
    const time = isDated ? when : t('whose.arrived', { when });
    return user === null ? time : `${time} · ${t('whose.user', { number: user })}`;
  };
}
