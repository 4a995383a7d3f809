import type { Draft } from '@mendalong/shared/contracts/drafts';
import { OUTCOMES, reviewRows } from '@mendalong/shared/translationFile/review';
import type { FileRow } from '@mendalong/shared/translationFile/table';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Fact } from '#components/ui/Fact.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import type { Source } from '#components/ui/Pending.tsx';
import { PendingScreen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { draftQuery } from '#services/api/drafts.ts';
import { useAction } from '#store/useAction.ts';
import { useServerData } from '#store/useServerData.ts';
import { useSaveAndLeave } from '../useSaveAndLeave';
import { FindingCard, savesOtherNumbers } from './FindingCard';
import { saveTranslations } from './translationEdits';
import { usePlaceOf } from './usePlaceOf';

type Props = StaticScreenProps<{ pathwayId: string; rows: FileRow[] }>;

/** The file is compared with the latest draft, so a colleague's change shows here before it is saved. */
export function TranslationReviewScreen({ route }: Props): ReactElement {
  const { pathwayId, rows } = route.params;
  const source = useServerData(draftQuery(pathwayId));
  if (!source.data) return <PendingScreen source={source} />;
  return <Review draft={source.data} rows={rows} source={source} />;
}

interface ReviewProps {
  draft: Draft;
  rows: FileRow[];
  source: Source;
}

function Review({ draft, rows, source }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const placeOf = usePlaceOf(draft.definition);
  const findings = useMemo(() => reviewRows(draft, rows), [draft, rows]);
  const translations = findings.flatMap(({ saves }) => saves ?? []);
  const withOtherNumbers = findings.filter(savesOtherNumbers).length;
  const { saveAndLeave } = useSaveAndLeave(draft);
  const save = useAction(() => saveAndLeave(saveTranslations(translations)));

  const counts = OUTCOMES.map((outcome) => ({
    label: t(`translating.review.outcomes.${outcome}`),
    count: findings.filter((finding) => finding.outcome === outcome).length,
  })).filter(({ count }) => count > 0);

  const header = (
    <>
      <Text variant="heading">{t('translating.review.saves', { count: translations.length })}</Text>
      {translations.length > 0 && <Text ink="secondary">{t('translating.review.notSaved')}</Text>}
      {counts.length > 0 && (
        <Card $gap="xs">
          {counts.map(({ label, count }) => (
            <Fact key={label} label={label} value={format.number(count)} />
          ))}
        </Card>
      )}
      {withOtherNumbers > 0 && (
        <Notice
          tone="warning"
          message={t('translating.review.numbers', { count: withOtherNumbers })}
        />
      )}
    </>
  );
  const footer =
    translations.length > 0 ? (
      <ActionButton label={t('pathwayForms.save')} action={save} />
    ) : (
      <Button variant="tinted" label={t('common.back')} onPress={() => navigation.goBack()} />
    );

  return (
    <ListScreen
      source={{ ...source, data: findings }}
      header={header}
      footer={footer}
      keyOf={(finding) => `${finding.key} ${finding.rows[0]?.number}`}
      groupOf={({ outcome }) => t(`translating.review.outcomes.${outcome}`)}
      renderItem={(finding) => (
        <FindingCard finding={finding} place={finding.text && placeOf(finding.key)} />
      )}
    />
  );
}
