import type { Draft } from '@mendalong/shared/contracts/drafts';
import type { Assessment } from '@mendalong/shared/contracts/pathways';
import { MOST_SCALES, type Subscale } from '@mendalong/shared/contracts/questions';
import { hasTotal } from '@mendalong/shared/rules/answers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { blankScale } from '../blanks';
import { AddButton } from '../components/AddButton';
import { EditorList, type EditorRow } from '../components/EditorList';
import { ProblemNotes } from '../components/ProblemNotes';
import { editAssessment, swapped } from '../edits';
import { useScoreWording } from './useScoreWording';

interface Props {
  draft: Draft;
  assessment: Assessment;
}

/** An assessment's total and its scales. */
export function ScoreList({ draft, assessment }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useScoreWording(assessment);
  const { conversion, scales = [] } = assessment;
  const problems = draft.problems.filter(({ id }) => id === assessment.id);
  const open = (scale: Subscale): void =>
    navigation.navigate('ScaleForm', { draft, assessment, scale });

  function rowOf(scale: Subscale): EditorRow {
    const { id, name, method, memberIds } = scale;
    const members = t(`scoreForms.methodOf.${method}`, { members: wording.members(memberIds) });
    return {
      id,
      title: name,
      caption: `${members} ${wording.range(id)}`,
      below: <ProblemNotes problems={problems.filter(({ scaleId }) => scaleId === id)} />,
      onPress: () => open(scale),
    };
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="calculator-outline"
          tone="neutral"
          title={t('scoreForms.total')}
          caption={hasTotal(assessment) ? wording.range() : t('scoreForms.noTotal')}
          onPress={() => navigation.navigate('TotalForm', { draft, assessment })}
        />
        {(hasTotal(assessment) || conversion.length > 0) && (
          <Stack $gap="xxs">
            <Row
              icon="swap-horizontal"
              tone="neutral"
              title={t('pathways.conversion')}
              caption={t('pathways.conversionRows', { count: conversion.length })}
              onPress={() => navigation.navigate('ConversionForm', { draft, assessment })}
            />
            <ProblemNotes problems={problems.filter(({ sums, scaleId }) => sums && !scaleId)} />
          </Stack>
        )}
      </RowGroup>
      <EditorList
        draft={draft}
        label={t('scoreForms.scales')}
        rows={scales.map(rowOf)}
        whenEmpty={t('scoreForms.noScales')}
        swap={(earlierId, laterId) =>
          editAssessment(assessment, (current) => ({
            scales: current.scales && swapped(current.scales, earlierId, laterId),
          }))
        }
      >
        {scales.length < MOST_SCALES && (
          <AddButton label={t('scoreForms.addScale')} onPress={(id) => open(blankScale(id))} />
        )}
      </EditorList>
    </>
  );
}
