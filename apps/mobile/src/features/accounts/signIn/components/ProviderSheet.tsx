import type { Branding } from '@mendalong/shared/contracts/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '#components/ui/Row.tsx';
import { Sheet } from '#components/ui/Sheet.tsx';

interface Props {
  providers: Branding[];
  onChoose: (providerId: string) => void;
  onClose: () => void;
}

/** For someone whose details fit an account at more than one provider. */
export function ProviderSheet({ providers, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('signIn.chooseProvider')} onClose={onClose}>
      {providers.map(({ id, name }) => (
        <Row key={id} icon="business-outline" title={name} onPress={() => onChoose(id)} />
      ))}
    </Sheet>
  );
}
