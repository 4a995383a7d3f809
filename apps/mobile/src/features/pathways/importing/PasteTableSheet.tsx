import { readPastedConversion } from '@mendalong/shared/questionnaireImport/pastedConversion';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';
import { TextField } from '#components/ui/TextField.tsx';
import { useFormat } from '#localization/useFormat.ts';

/** With more lines, a pasted table would push the button out of sight. */
const VISIBLE_LINES = 6;

interface Props {
  sums: number[];
  /** Gives a score for each of the sums, in their order. */
  onRead: (scores: number[]) => void;
  onClose: () => void;
}

export function PasteTableSheet({ sums, onRead, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [pasted, setPasted] = useState('');
  const [refusal, setRefusal] = useState<string>();

  function read(): void {
    const result = readPastedConversion(pasted, sums);
    if ('problem' in result) return setRefusal(format.problem(result.problem, result.line));
    onRead(result.conversion.map(({ score }) => score));
    onClose();
  }

  return (
    <Sheet title={t('questionnaireImport.pasteTable')} holdsInput={pasted !== ''} onClose={onClose}>
      <TextField
        multiline
        numberOfLines={VISIBLE_LINES}
        autoCorrect={false}
        label={t('questionnaireImport.pastedTable')}
        hint={t('questionnaireImport.pasteHint', {
          total: sums.length,
          lowest: format.number(Math.min(...sums)),
          highest: format.number(Math.max(...sums)),
        })}
        error={refusal}
        value={pasted}
        onChange={setPasted}
      />
      <Button label={t('questionnaireImport.fillScores')} onPress={read} />
    </Sheet>
  );
}
