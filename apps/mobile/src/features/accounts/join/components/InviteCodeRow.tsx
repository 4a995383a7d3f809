import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';

/** For someone signed in whose invite arrived on another device. */
export function InviteCodeRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="mail-open-outline"
      title={t('signIn.haveCode')}
      onPress={() => navigation.navigate('InviteCode')}
    />
  );
}
