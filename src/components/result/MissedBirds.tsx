import { useNavigation } from '@react-navigation/native';
import type { Bird } from '@/catalog/types';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { findRoundConfusion } from '@/practice/confusionPairs';
import { collectMissedBirds } from '@/quiz/scoring';
import { findRoundRecording, type QuizRound, type QuizSession } from '@/quiz/session';
import { PlayableBirdCard } from '../bird/PlayableBirdCard';
import { Card } from '../Card';
import { Deferred } from '../Deferred';
import { FeatureRow } from '../FeatureRow';
import { StartSessionButton } from '../quiz/StartSessionButton';
import { Section } from '../Section';

const FIRST_FRAME_CARD_COUNT = 5;

export function MissedBirds({ session }: { session: QuizSession }) {
  const { t } = useTranslation();
  const { birdsById } = useCatalog();
  const roundsByBirdId = collectMissedBirds(session);

  if (roundsByBirdId.size === 0) {
    return (
      <Card>
        <FeatureRow icon="check" title={t('result.noneMissed')} text={t('result.noneMissedHint')} />
      </Card>
    );
  }
  const cards = [...roundsByBirdId].map(([birdId, round]) => {
    const bird = birdsById.get(birdId);
    return bird && <MissedBirdCard key={birdId} bird={bird} round={round} />;
  });
  return (
    <Section title={t('result.missed')}>
      {cards.slice(0, FIRST_FRAME_CARD_COUNT)}
      <Deferred>{cards.slice(FIRST_FRAME_CARD_COUNT)}</Deferred>
      <StartSessionButton
        variant="secondary"
        icon="headphones"
        label={t('result.practiseMissed', { count: roundsByBirdId.size })}
        request={{
          mode: 'practice',
          plan: { reviewBirdIds: [...roundsByBirdId.keys()], newBirdIds: [] },
        }}
        shouldReplaceScreen
      />
    </Section>
  );
}

function MissedBirdCard({ bird, round }: { bird: Bird; round: QuizRound }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { birdsById, getBirdName } = useCatalog();
  const recording = findRoundRecording(round.tracks, bird);
  const typedNote = round.typedAnswer ? t('result.typed', { text: round.typedAnswer }) : undefined;
  const birdIds = findRoundConfusion(round);
  if (!birdIds || !birdsById.has(birdIds[1]))
    return <PlayableBirdCard bird={bird} recording={recording} note={typedNote} />;

  const note = typedNote ?? t('result.chose', { name: getBirdName(birdIds[1]) });
  const link = {
    label: `${getBirdName(bird.id)}. ${note}. ${t('compare.title')}`,
    onPress: () => navigation.navigate('Compare', { birdIds }),
  };
  return <PlayableBirdCard bird={bird} recording={recording} note={note} link={link} />;
}
