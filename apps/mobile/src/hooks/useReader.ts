import type { Reader } from '@mendalong/shared/text/reader';
import type { TimeReader } from '@mendalong/shared/text/timingWords';
import { useFormat } from '#localization/useFormat.ts';
import { useAmounts } from './useAmounts';

/** The phone's formats, for the words that the app shares with the PDF. */
export function useReader(): Reader & TimeReader {
  const format = useFormat();
  return { ...format, date: format.dayAndMonth, withUnit: useAmounts().withUnit };
}
