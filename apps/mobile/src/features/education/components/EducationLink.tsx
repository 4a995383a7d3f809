import { isUnanswered } from '@mendalong/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui/Row';
import { educationQuery } from '../../../services/api/library';
import { useServerData } from '../../../store/useServerData';
import { countUnderstood } from '../countUnderstood';

/** The row on Patient Detail. It says when a question is waiting behind it. */
export function EducationLink({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: items = [] } = useServerData(educationQuery(enrolmentId));
  const waiting = items.flatMap((item) => item.questions).filter(isUnanswered).length;
  const caption =
    waiting > 0
      ? t('education.questions', { count: waiting })
      : t('education.understoodOf', countUnderstood(items));

  return (
    <Row
      icon={waiting > 0 ? 'help-circle-outline' : 'book-outline'}
      tone={waiting > 0 ? 'warning' : 'accent'}
      title={t('education.title')}
      caption={items.length > 0 ? caption : undefined}
      onPress={() => navigation.navigate('PatientEducation', { enrolmentId })}
    />
  );
}
