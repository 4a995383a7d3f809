import { exportFileName, type ExportKind } from '@mendalong/shared/text/exportFileName';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/ui/ActionButton.tsx';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { downloadExport } from '#services/api/enrolments.ts';
import { useStores } from '#store/hooks.ts';
import { useAction } from '#store/useAction.ts';

// Few apps offer to take `application/fhir+json`.
const MIME_TYPES = { summary: 'application/pdf', fhir: 'application/json' };

interface Props {
  enrolmentId: string;
  patientName: string;
  kind: ExportKind;
}

export function ExportCard({ enrolmentId, patientName, kind }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  const { api, appLock, device } = useStores();

  const label = { name: exportFileName(kind, patientName, language), mimeType: MIME_TYPES[kind] };
  const share = useAction(() =>
    device.share.withFile(label, async (file) => {
      await downloadExport(api, enrolmentId, kind, file);
      // On a slow link, a nurse may be looking at another patient by now.
      if (navigation.isFocused() && !appLock.getState().isLocked) await file.offer();
    })
  );

  return (
    <Card>
      <Row
        icon={kind === 'summary' ? 'document-text-outline' : 'server-outline'}
        title={t(`records.${kind}.title`)}
        caption={t(`records.${kind}.format`)}
      />
      <Text ink="secondary">{t(`records.${kind}.holds`)}</Text>
      <ActionButton
        variant={kind === 'summary' ? 'filled' : 'tinted'}
        icon="share-outline"
        label={t(`records.${kind}.share`)}
        action={share}
      />
    </Card>
  );
}
