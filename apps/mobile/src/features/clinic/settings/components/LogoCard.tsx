import { providerSchema } from '@mendalong/shared/contracts/profile';
import { LOGO_LIMIT_MEGABYTES } from '@mendalong/shared/contracts/providerSettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/ui/Card.tsx';
import { ConfirmButton } from '#components/ui/ConfirmButton.tsx';
import { Inline } from '#components/ui/layout.ts';
import { Text } from '#components/ui/Text.tsx';
import { UploadButton } from '#components/ui/UploadButton.tsx';
import { ProviderLogo } from '#features/people/components/ProviderLogo.tsx';
import { LOGO_URL, removeLogo } from '#services/api/providerSettings.ts';
import { useProfile, useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';
import { useUpload } from '#store/useUpload.ts';
import { useProviderSaved } from '../useProviderSaved';

export function LogoCard(): ReactElement {
  const { t } = useTranslation();
  const { api } = useStores();
  const { provider } = useProfile();
  const onSaved = useProviderSaved();

  const upload = useUpload(
    { url: LOGO_URL, kind: 'image', limitMegabytes: LOGO_LIMIT_MEGABYTES },
    providerSchema,
    onSaved
  );
  const remove = useAction(() => removeLogo(api).then(onSaved));

  const hasLogo = provider.logoUrl !== null;
  return (
    <Card>
      <Inline $gap="md">
        <ProviderLogo provider={provider} size={56} />
        <Text variant="subheading">{provider.name}</Text>
      </Inline>
      <UploadButton
        label={t(hasLogo ? 'provider.replaceLogo' : 'provider.uploadLogo')}
        upload={upload}
      />
      <Text variant="small" ink="secondary">
        {t('provider.logoHint', { limit: LOGO_LIMIT_MEGABYTES })}
      </Text>
      {hasLogo && (
        <ConfirmButton
          small
          icon="trash-outline"
          label={t('provider.removeLogo')}
          question={{
            title: t('provider.removeLogoTitle'),
            body: t('provider.removeLogoBody'),
            confirmLabel: t('provider.remove'),
            action: remove,
          }}
        />
      )}
    </Card>
  );
}
