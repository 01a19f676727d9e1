import { useTranslation } from '@/context/LanguageContext';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { getMasteryLevel, MASTERY_DAY_COUNT } from '@/practice/schedule';
import { Card } from '../Card';
import { Section } from '../Section';
import { SuccessRate } from '../statistics/SuccessRate';
import { Text } from '../Text';

export function BirdStatistics({ birdId }: { birdId: string }) {
  const { t } = useTranslation();
  const { today } = useToday();
  const stat = useProgress('stats')[birdId];
  const card = useProgress('schedule')[birdId];
  const masteryLevel = getMasteryLevel(card);

  return (
    <Section title={t('detail.record')}>
      <Card accessible>
        <SuccessRate
          title={<Text variant="label">{t(`mastery.level.${masteryLevel}`)}</Text>}
          stat={stat}
          today={today}
        />
        {card && (
          <Text variant="caption" color="textSecondary">
            {masteryLevel === 'learning' &&
              `${t('mastery.remainingDays', { count: MASTERY_DAY_COUNT - card.streak })} `}
            {card.dueDay <= today
              ? t('mastery.dueToday')
              : t('mastery.dueIn', { count: card.dueDay - today })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
