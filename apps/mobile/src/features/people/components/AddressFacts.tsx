import type { User } from '@mendalong/shared/contracts/profile';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '#components/ui/Fact.tsx';
import { useProfile } from '#store/hooks.ts';

export function AddressFacts({ person }: { person: Pick<User, 'email' | 'phone'> }): ReactElement {
  const { t } = useTranslation();
  const { provider } = useProfile();
  const { email, phone } = person;
  return (
    <>
      {email !== null && <Fact label={t('profile.address.email')} value={email} />}
      {phone !== null && (
        <Fact label={t('profile.address.sms')} value={formatPhone(phone, provider.country)} />
      )}
    </>
  );
}
