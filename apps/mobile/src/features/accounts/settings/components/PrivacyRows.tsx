import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { useOpenPrivacyPolicy } from '#features/privacy/useOpenPrivacyPolicy.ts';
import { useProfile } from '#store/hooks.ts';

export function PrivacyRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <RowGroup label={t('account.privacy')}>
      {user.role === 'patient' && (
        <Row
          icon="eye-outline"
          title={t('account.viewers')}
          onPress={() => navigation.navigate('RecordViewers')}
        />
      )}
      <Row
        icon="document-text-outline"
        title={t('account.terms')}
        onPress={() => navigation.navigate('AcceptedTerms')}
      />
      <Row
        icon="shield-checkmark-outline"
        title={t('account.privacyPolicy')}
        onPress={openPrivacyPolicy}
      />
      <Row
        icon="trash-outline"
        tone="error"
        title={t('account.requestDeletion')}
        onPress={() => navigation.navigate('RequestDeletion')}
      />
    </RowGroup>
  );
}
