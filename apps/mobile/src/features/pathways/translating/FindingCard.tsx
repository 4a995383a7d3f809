import { numbersDiffer } from '@mendalong/shared/rules/translationChecks';
import type { Finding } from '@mendalong/shared/translationFile/review';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { excerptOf } from './TextRow';

interface Props {
  finding: Finding;
  /** Undefined for a row that the draft lacks. */
  place: string | undefined;
}

export function savesOtherNumbers({ saves }: Finding): boolean {
  return saves !== undefined && numbersDiffer(saves.original, saves.text);
}

/** What a translator's file does to one text. What will be saved is shown in full. */
export function FindingCard({ finding, place }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { outcome, rows, text, saves, problem } = finding;
  const [row] = rows;
  const numbers = rows.map(({ number }) => number).join(', ');
  const rowNames = row && t('translating.review.rows', { count: rows.length, numbers });
  const inFile = saves ? [saves.text] : rows.map((each) => excerptOf(each.text)).filter(Boolean);
  const note = noteOn(finding, t);

  return (
    <Card $gap="xxs">
      <Text variant="small" ink="secondary">
        {[rowNames, place].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="strong">{excerptOf(text?.original ?? row?.original ?? '')}</Text>
      {outcome === 'originalChanged' && row && (
        <Text ink="secondary">
          {t('translating.review.originalInFile', { text: excerptOf(row.original) })}
        </Text>
      )}
      {text?.translation && outcome !== 'stillOutdated' && (
        <Text ink="secondary">
          {t('translating.review.now', { text: excerptOf(text.translation.text) })}
        </Text>
      )}
      {inFile.map((words, position) => (
        <Text key={position}>{t('translating.review.inFile', { text: words })}</Text>
      ))}
      {note !== undefined && (
        <Text variant="small" ink="warning">
          {note}
        </Text>
      )}
      {problem !== undefined && (
        <Text variant="small" ink="error">
          {format.problem(problem)}
        </Text>
      )}
      {savesOtherNumbers(finding) && (
        <Notice tone="warning" message={t('translating.checkNumbers')} />
      )}
    </Card>
  );
}

function noteOn({ outcome, saves }: Finding, t: TFunction): string | undefined {
  switch (outcome) {
    case 'repeated':
      return t(`translating.review.notes.${saves ? 'agree' : 'leftOut'}`);
    case 'originalChanged':
      return t(`translating.review.notes.${saves ? 'savedOutdated' : 'notTaken'}`);
    case 'unknown':
    case 'stillOutdated':
    case 'emptied':
      return t(`translating.review.notes.${outcome}`);
    default:
      return undefined;
  }
}
