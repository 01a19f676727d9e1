import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from '@/context/LanguageContext';
import { useProgress, useProgressDispatch } from '@/hooks/useProgress';
import { getPlayRouteName } from '@/navigation/routes';
import { getRoundPosition } from '@/quiz/session';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { FeatureRow } from '../FeatureRow';

/** Offers the session that was running when the app was last closed. */
export function ResumeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const session = useProgress('session');
  const dispatch = useProgressDispatch();
  if (session?.state !== 'running' || !isFocused) return null;

  const position = getRoundPosition(session);
  return (
    <Card>
      <FeatureRow icon="pause" title={t(`resume.title.${session.mode}`)} text={t('play.round', position)} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.discard')}
          onPress={() => dispatch({ type: 'abandonSession' })}
        />
        <Button
          label={t('resume.action')}
          onPress={() => navigation.navigate(getPlayRouteName(session.mode), { isResumed: true })}
        />
      </ButtonRow>
    </Card>
  );
}
