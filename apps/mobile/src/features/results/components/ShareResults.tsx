import { exportFileName } from '@mendalong/shared/text/exportFileName';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Button } from '#components/ui/Button.tsx';
import { ButtonRow } from '#components/ui/ButtonRow.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Notice } from '#components/ui/Notice.tsx';
import { Row } from '#components/ui/Row.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { fetchResultsFile, type Cohort, type ResultsFile } from '#services/api/results.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

interface Props {
  cohort: Cohort;
  pathwayName: string;
}

/** It asks in the card, because iOS closes a share sheet along with a sheet that is under it. */
export function ShareResults({ cohort, pathwayName }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  const { api, appLock, device } = useStores();
  const [isAsking, setAsking] = useState(false);

  async function share(file: ResultsFile): Promise<void> {
    const bytes = new Uint8Array(await fetchResultsFile(api, cohort, file));
    // On a slow link, the administrator may have moved on by now.
    if (!navigation.isFocused() || appLock.getState().isLocked) return;
    await device.share.offer({
      name: exportFileName(file, pathwayName, language),
      mimeType: 'text/csv',
      bytes,
    });
    setAsking(false);
  }
  const shareFigures = useAction(() => share('figures'));
  const sharePatients = useAction(() => share('patients'));

  return (
    <Card>
      <Row
        icon="share-outline"
        title={t('results.share.title')}
        caption={t('results.share.caption')}
      />
      <ActionButton label={t('results.share.figures')} action={shareFigures} />
      {isAsking ? (
        <>
          <Notice tone="warning" message={t('results.share.namesPatients')} />
          <ButtonRow>
            <Button variant="tinted" label={t('common.cancel')} onPress={() => setAsking(false)} />
            <ActionButton label={t('results.share.confirm')} action={sharePatients} />
          </ButtonRow>
        </>
      ) : (
        <Button
          variant="tinted"
          label={t('results.share.patients')}
          onPress={() => setAsking(true)}
        />
      )}
    </Card>
  );
}
