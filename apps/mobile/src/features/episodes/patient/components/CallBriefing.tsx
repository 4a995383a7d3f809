import type { ContactSummary } from '@mendalong/shared/contracts/contactNotes';
import type { CarerContact, PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { AssessmentResponse } from '@mendalong/shared/contracts/responses';
import { formatPhone } from '@mendalong/shared/rules/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spread } from '#components/ui/layout.ts';
import { RowGroup } from '#components/ui/RowGroup.tsx';
import { Text } from '#components/ui/Text.tsx';
import { CallAndNoteButton } from '#features/worklist/contactNotes/components/CallAndNoteButton.tsx';
import { LastContact } from '#features/worklist/contactNotes/components/LastContact.tsx';
import { useProfile } from '#store/hooks.ts';
import { LatestAnswers } from './LatestAnswers';

interface Props {
  patient: PatientDetail;
  contacts: ContactSummary | undefined;
  responses: AssessmentResponse[] | undefined;
}

/** What a nurse wants to know before phoning. */
export function CallBriefing({ patient, contacts, responses }: Props): ReactElement {
  const { enrolmentId } = patient;
  const latest = responses?.[0];
  return (
    <RowGroup>
      <LastContact enrolmentId={enrolmentId} summary={contacts} />
      {patient.carers.map((carer) => (
        <CarerLine key={carer.memberId} enrolmentId={enrolmentId} carer={carer} />
      ))}
      {(latest || patient.unansweredAssessments.length > 0) && (
        <LatestAnswers patient={patient} response={latest} />
      )}
    </RowGroup>
  );
}

interface CarerProps {
  enrolmentId: string;
  carer: CarerContact;
}

function CarerLine({ enrolmentId, carer: { name, relation, phone } }: CarerProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useProfile().provider;
  const number = phone === null ? t('patient.noNumber') : formatPhone(phone, country);
  return (
    <Spread $gap="xs">
      <View accessible style={{ maxWidth: '100%' }}>
        <Text variant="label">{name}</Text>
        <Text variant="small" ink="secondary">
          {`${t(`circle.relations.${relation}`)} · ${number}`}
        </Text>
      </View>
      {phone !== null && (
        <CallAndNoteButton enrolmentId={enrolmentId} phone={phone} carerName={name} />
      )}
    </Spread>
  );
}
