import { channelSchema, type Channel } from '@mendalong/shared/contracts/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '#components/ui/Chips.tsx';
import { Field } from '#components/ui/Field.tsx';
import { useProfile } from '#store/hooks.ts';

interface Props {
  hint?: string;
  value: Channel;
  onChange: (channel: Channel) => void;
}

/** Shows nothing where the server sends no texts, since there is then no choice. */
export function ChannelChips({ hint, value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { offersSms } = useProfile();
  if (!offersSms) return null;
  return (
    <Field label={t('enrol.channel')} hint={hint}>
      <Chips
        label={t('enrol.channel')}
        options={channelSchema.options.map((channel) => ({
          value: channel,
          label: t(`enrol.channels.${channel}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
