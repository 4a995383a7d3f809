import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Card } from '#components/ui/Card.tsx';
import { EmptyState } from '#components/ui/EmptyState.tsx';
import { Chevron } from '#components/ui/Icon.tsx';
import { ListScreen } from '#components/ui/ListScreen.tsx';
import { Touchable } from '#components/ui/Touchable.tsx';
import { staffListQuery } from '#services/api/staff.ts';
import { usePagedData } from '#store/usePagedData.ts';
import { StaffHeading } from '../components/StaffHeading';

export function StaffListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      source={usePagedData(staffListQuery())}
      keyOf={(member) => member.id}
      renderItem={(member) => (
        <Touchable onPress={() => navigation.navigate('StaffMember', { staffId: member.id })}>
          <Card>
            <StaffHeading member={member} trailing={<Chevron />} />
          </Card>
        </Touchable>
      )}
      empty={
        <EmptyState
          icon="id-card-outline"
          title={t('staff.emptyTitle')}
          body={t('staff.emptyBody')}
        />
      }
      footer={
        <Button
          icon="person-add-outline"
          label={t('staff.invite')}
          onPress={() => navigation.navigate('InviteStaff')}
        />
      }
    />
  );
}
