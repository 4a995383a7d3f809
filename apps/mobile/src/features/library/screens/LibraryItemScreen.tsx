import type { LibraryItem } from '@mendalong/shared/contracts/library';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PendingScreen, Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useSpace } from '../../../store/hooks';
import { ExerciseSteps } from '../../tasks/components/ExerciseSteps';
import { Article } from '../components/Article';
import { ExerciseTasks } from '../components/ExerciseTasks';
import { QuestionAndAnswer } from '../components/QuestionAndAnswer';
import { Understanding } from '../components/Understanding';
import { VideoCard } from '../components/VideoCard';
import { useLibrary } from '../useLibrary';
import { useMarkOpened } from '../useMark';

/** An article to read or, for a video, the Video Player. */
export function LibraryItemScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  if (!library.data) return <PendingScreen source={library} />;

  const item = library.data.find(({ id }) => id === route.params.itemId);
  return (
    <Screen onRefresh={library.refresh}>
      {item ? (
        <OpenItem key={item.id} item={item} />
      ) : (
        <EmptyState
          icon="book-outline"
          title={t('library.goneTitle')}
          body={t('library.goneBody')}
        />
      )}
    </Screen>
  );
}

function OpenItem({ item }: { item: LibraryItem }): ReactElement {
  const { role, status } = useSpace();
  // Only on opening: an answer that arrives while the screen is left open has not been seen yet.
  const markOpened = useEffectEvent(useMarkOpened(item));
  useEffect(() => markOpened(), []);

  return (
    <>
      <Text variant="title">{item.title}</Text>
      {item.questions
        .filter(({ answer }) => answer !== null)
        .map((question) => (
          <QuestionAndAnswer key={question.id} question={question} />
        ))}
      {item.video && <VideoCard item={item} video={item.video} />}
      {item.body !== '' && <Article markdown={item.body} />}
      <ExerciseSteps steps={item.steps} repetitions={item.repetitions} />
      {item.kind === 'video' && <ExerciseTasks itemId={item.id} />}
      {role === 'patient' && status === 'active' && <Understanding item={item} />}
    </>
  );
}
