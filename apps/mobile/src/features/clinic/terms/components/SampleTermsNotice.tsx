import { SAMPLE_TERMS_VERSION } from '@mendalong/shared/contracts/providerSettings';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { termsQuery } from '#services/api/consent.ts';
import { useServerData } from '#store/useServerData.ts';

/** Shown to administrators until the provider has published terms of its own. */
export function SampleTermsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terms = useServerData(termsQuery());
  if (terms.data?.version !== SAMPLE_TERMS_VERSION) return null;

  return (
    <Notice tone="warning" message={t('terms.sampleNotice')}>
      <Button
        small
        label={t('terms.review')}
        onPress={() => navigation.navigate('TermsVersions')}
      />
    </Notice>
  );
}
