import type { Visit } from '@mendalong/shared/contracts/auditLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '#components/ui/Card.tsx';
import { Row } from '#components/ui/Row.tsx';
import { Text } from '#components/ui/Text.tsx';
import { useFormat } from '#localization/useFormat.ts';
import { linesOf, type VisitLine } from '../visitLines';

interface Props {
  visit: Visit;
  /** Whose name heads the card. */
  naming: 'visitor' | 'patient';
}

export function VisitCard({ visit, naming }: Props): ReactElement {
  const { t } = useTranslation();
  const visitor = visit.isByOperator ? t('audit.operator') : visit.actorName;
  const name = naming === 'patient' ? visit.patientName : visitor;
  const role = naming === 'patient' ? null : visit.actorRole;
  const isOfFigures = visit.activities.some(({ deed }) => deed === 'exportedFigures');
  return (
    <Card accessible $gap="xs">
      {isOfFigures ? (
        <Row icon="stats-chart-outline" title={t('audit.figures')} />
      ) : (
        <Row
          icon={role === 'staff' ? 'medkit-outline' : 'person-outline'}
          title={name ?? t('audit.deletedAccount')}
          caption={role ? t(`audit.roles.${role}`) : undefined}
        />
      )}
      {linesOf(visit.activities).map((line) => (
        <Line key={line.verb} line={line} />
      ))}
    </Card>
  );
}

function Line({ line }: { line: VisitLine }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const subjects = line.subjects.map((subject) => t(`audit.subjects.${subject}`)).join(', ');
  const times = line.spans.map(({ from, to }) =>
    from === to ? format.time(from) : `${format.time(from)} – ${format.time(to)}`
  );
  return (
    <View>
      <Text variant="small" ink={line.verb === 'copied' ? 'secondary' : 'text'}>
        {t(`audit.verbs.${line.verb}`, { subjects })}
      </Text>
      <Text variant="caption" ink="secondary">
        {times.join(', ')}
      </Text>
    </View>
  );
}
