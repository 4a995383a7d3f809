import type { Answers } from '@mendalong/shared/contracts/questions';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { GoneScreen } from '#components/ui/GoneScreen.tsx';
import { useResumable } from '#store/useStartedAssessments.ts';
import { Answering } from '../components/Answering';
import { AssessmentResult } from '../components/AssessmentResult';
import { useTurn } from '../useTurn';

type Props = StaticScreenProps<{ assessmentId: string }>;

export function AssessmentScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { turn, send } = useTurn(route.params.assessmentId);
  const [resumed] = useResumable(turn ? [turn] : []);
  // The questions stay as they were when begun, even if the plan changes before they are finished.
  const [opened] = useState(
    resumed && resumed.assessment.versionId !== turn?.versionId ? resumed.assessment : turn
  );
  const [submitted, setSubmitted] = useState<{ clientId: string; answers: Answers }>();

  useLayoutEffect(() => {
    if (opened) navigation.setOptions({ title: opened.title });
  }, [navigation, opened]);

  if (!opened) return <GoneScreen />;
  if (submitted) return <AssessmentResult assessment={opened} {...submitted} />;
  return (
    <Answering
      opened={opened}
      turn={turn}
      resumed={resumed}
      onSubmit={async (answers, circumstances) =>
        setSubmitted({ clientId: await send(opened, answers, circumstances), answers })
      }
    />
  );
}
