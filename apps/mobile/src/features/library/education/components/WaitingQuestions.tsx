import type { EducationItem } from '@mendalong/shared/contracts/library';
import { isUnanswered } from '@mendalong/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '#components/ui/LinkCard.tsx';

interface Props {
  enrolmentId: string;
  items: EducationItem[];
}

export function WaitingQuestions({ enrolmentId, items }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askedAbout = items.filter(({ questions }) => questions.some(isUnanswered));
  const count = askedAbout.flatMap(({ questions }) => questions).filter(isUnanswered).length;

  if (count === 0) return null;
  return (
    <LinkCard
      icon="help-circle-outline"
      tone="warning"
      title={t('education.questions', { count })}
      caption={askedAbout.map(({ title }) => title).join(' · ')}
      onPress={() => navigation.navigate('PatientEducation', { enrolmentId })}
    />
  );
}
