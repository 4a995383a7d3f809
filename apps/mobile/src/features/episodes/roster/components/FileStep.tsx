import type { PathwaySummary } from '@mendalong/shared/contracts/pathways';
import {
  MOST_ROSTER_ROWS,
  ROSTER_LIMIT_MEGABYTES,
  rosterSchema,
} from '@mendalong/shared/contracts/rosters';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '#components/ui/Screen.tsx';
import { SelectField } from '#components/ui/SelectField.tsx';
import { Text } from '#components/ui/Text.tsx';
import { UploadButton } from '#components/ui/UploadButton.tsx';
import { onlyPathwayId } from '#features/episodes/enrolling/typedEnrolment.ts';
import { useFormat } from '#localization/useFormat.ts';
import { rosterUploadUrl } from '#services/api/rosters.ts';
import { useUpload } from '#store/useUpload.ts';
import { useRosterImport } from '../useRosterImport';
import { StepHeading } from './StepHeading';

export function FileStep({ pathways }: { pathways: PathwaySummary[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { setRoster } = useRosterImport();
  const [pathwayId, setPathwayId] = useState(onlyPathwayId(pathways));
  const upload = useUpload(
    {
      kind: 'spreadsheet',
      limitMegabytes: ROSTER_LIMIT_MEGABYTES,
      url: rosterUploadUrl(pathwayId),
    },
    rosterSchema,
    (roster) => setRoster({ ...roster, pathwayId, channel: 'email' })
  );

  return (
    <Screen>
      <StepHeading title={t('roster.fileTitle')} body={t('roster.fileBody')} />
      <SelectField
        label={t('enrol.pathway')}
        options={pathways.map(({ id, name }) => ({ value: id, label: name }))}
        value={pathwayId}
        onChange={setPathwayId}
      />
      <UploadButton label={t('roster.chooseFile')} disabled={pathwayId === ''} upload={upload} />
      <Text variant="small" ink="secondary">
        {t('roster.fileHint', { rows: format.number(MOST_ROSTER_ROWS) })}
      </Text>
    </Screen>
  );
}
