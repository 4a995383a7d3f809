import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fill, Inline } from '#components/ui/layout.ts';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Screen } from '#components/ui/Screen.tsx';
import { Text } from '#components/ui/Text.tsx';
import { FailingMessagesNotice } from '#features/notifications/components/FailingMessagesNotice.tsx';
import { ProviderLogo } from '#features/people/components/ProviderLogo.tsx';
import { useProfile, useSession } from '#store/hooks.ts';
import { SampleTermsNotice } from '../terms/components/SampleTermsNotice';

export function ClinicScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { provider } = useProfile();
  const refreshProfile = useSession((session) => session.refreshProfile);

  return (
    <Screen onRefresh={refreshProfile}>
      <Inline>
        <ProviderLogo provider={provider} size={44} />
        <Fill>
          <Text variant="title">{provider.name}</Text>
        </Fill>
      </Inline>
      <FailingMessagesNotice />
      <SampleTermsNotice />
      <RowGroup label={t('clinic.manage')}>
        <Row
          icon="map-outline"
          title={t('pathways.title')}
          caption={t('pathways.caption')}
          onPress={() => navigation.navigate('Pathways')}
        />
        <Row
          icon="id-card-outline"
          title={t('clinic.staff')}
          caption={t('clinic.staffCaption')}
          onPress={() => navigation.navigate('StaffList')}
        />
        <Row
          icon="business-outline"
          title={t('provider.title')}
          caption={t('provider.caption')}
          onPress={() => navigation.navigate('Provider')}
        />
      </RowGroup>
      <RowGroup label={t('clinic.privacy')}>
        <Row
          icon="trash-outline"
          title={t('clinic.deletions')}
          caption={t('clinic.deletionsCaption')}
          onPress={() => navigation.navigate('DeletionRequests')}
        />
        <Row
          icon="eye-outline"
          title={t('clinic.audit')}
          caption={t('clinic.auditCaption')}
          onPress={() => navigation.navigate('AuditSearch')}
        />
      </RowGroup>
    </Screen>
  );
}
