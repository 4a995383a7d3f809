import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Stack } from '#components/ui/layout.ts';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { PathwayActions } from '../components/PathwayActions';
import { ProblemCount } from '../components/ProblemCount';
import { ProblemNotes } from '../components/ProblemNotes';
import { StageList } from '../components/StageList';
import { StatusBadges } from '../components/StatusBadges';
import { WithDraft } from '../components/WithDraft';
import { PART_ICONS } from '../partIcons';
import { LanguagesRow } from '../translating/LanguagesRow';

type Props = StaticScreenProps<{ pathwayId: string }>;

export function PathwayEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const publishButton = (
    <Button
      label={t('publishing.review')}
      onPress={() => navigation.navigate('PathwayPublish', route.params)}
    />
  );
  return (
    <WithDraft
      pathwayId={route.params.pathwayId}
      footer={(draft) => draft.hasChanges && publishButton}
    >
      {(draft) => <Overview draft={draft} />}
    </WithDraft>
  );
}

function Overview({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: pathwayId, definition } = draft;
  return (
    <>
      <Stack $gap="xs">
        <Text variant="title">{draft.name}</Text>
        {draft.treatment !== '' && <Text ink="secondary">{draft.treatment}</Text>}
        <StatusBadges pathway={draft} />
        <ProblemNotes
          problems={draft.problems.filter(({ problem }) => problem === 'pathwayNameTaken')}
        />
      </Stack>
      {draft.isSample && <Notice tone="info" message={t('pathways.sampleNotice')} />}
      <StageList draft={draft} />
      <RowGroup>
        <Stack $gap="xxs">
          <Row
            icon={PART_ICONS.rule}
            tone="warning"
            title={t('pathways.rules')}
            caption={t('pathways.ruleCount', { count: definition.alertRules.length })}
            onPress={() => navigation.navigate('PathwayRules', { pathwayId })}
          />
          <ProblemCount count={draft.problems.filter(({ kind }) => kind === 'rule').length} />
        </Stack>
        <Stack $gap="xxs">
          <Row
            icon={PART_ICONS.option}
            title={t('pathwayOptions.title')}
            caption={t('pathwayOptions.caption')}
            onPress={() => navigation.navigate('PathwayOptions', { pathwayId })}
          />
          <ProblemCount
            count={
              draft.problems.filter(({ kind }) => kind === 'option' || kind === 'target').length
            }
          />
        </Stack>
        <Stack $gap="xxs">
          <Row
            icon={PART_ICONS.keyMeasure}
            tone="success"
            title={t('keyMeasures.title')}
            caption={t('keyMeasures.caption')}
            onPress={() => navigation.navigate('KeyMeasures', { pathwayId })}
          />
          <ProblemCount count={draft.problems.filter(({ kind }) => kind === 'keyMeasure').length} />
        </Stack>
        <LanguagesRow draft={draft} />
        {definition.stages.length > 0 && (
          <Row
            icon="eye-outline"
            tone="info"
            title={t('rehearsal.preview')}
            caption={t('rehearsal.previewCaption')}
            onPress={() => navigation.navigate('PathwayPreview', { pathwayId })}
          />
        )}
      </RowGroup>
      <PathwayActions draft={draft} />
    </>
  );
}
