import { countUnderstood } from '@mendalong/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { educationQuery } from '#services/api/library.ts';
import { useServerData } from '#store/useServerData.ts';

export function EducationLink({ enrolmentId }: { enrolmentId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: items = [] } = useServerData(educationQuery(enrolmentId));
  const caption = t('education.understoodOf', countUnderstood(items));

  return (
    <Row
      icon="book-outline"
      title={t('education.title')}
      caption={items.length > 0 ? caption : undefined}
      onPress={() => navigation.navigate('PatientEducation', { enrolmentId })}
    />
  );
}
