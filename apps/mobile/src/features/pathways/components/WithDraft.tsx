import type { Draft } from '@mendalong/shared/contracts/drafts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/ui/Button.tsx';
import { OutOfDateNotice } from '#components/ui/OutOfDateNotice.tsx';
import { PendingScreen, Screen } from '#components/ui/Screen.tsx';
import { draftQuery } from '#services/api/drafts.ts';
import { useServerData } from '#store/useServerData.ts';

interface Props {
  pathwayId: string;
  children: (draft: Draft) => ReactNode;
  /** In place of the Done button. */
  footer?: (draft: Draft) => ReactNode;
}

/**
 * A screen that shows the latest draft. Forms do not use it: they keep the revision they opened.
 */
export function WithDraft({ pathwayId, children, footer }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useServerData(draftQuery(pathwayId));
  const { data: draft, failure } = source;

  if (!draft) return <PendingScreen source={source} />;
  const done = (
    <Button variant="tinted" label={t('common.done')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen onRefresh={source.refresh} footer={footer ? footer(draft) : done}>
      <OutOfDateNotice failure={failure} />
      {children(draft)}
    </Screen>
  );
}
