import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useEditionLabel } from '@/hooks/useEditionLabel';
import { useLayout } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { Button } from '../Button';
import { HeroCard } from '../Card';
import { Mascot } from '../Mascot';
import { Row, RowContent } from '../Row';
import { Text } from '../Text';
import { PackStatus } from './PackStatus';

export function EditionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const total = useServices().bundledCatalog.birds.length;
  const [proUnlocked] = useSetting('proUnlocked');
  const editionLabel = useEditionLabel();

  return (
    <HeroCard>
      <Row>
        {!isLargeText && <Mascot size={60} />}
        <RowContent accessible>
          <Text variant="title">{editionLabel}</Text>
          <Text color="textSecondary">{t(proUnlocked ? 'edition.proHint' : 'edition.lightHint')}</Text>
        </RowContent>
      </Row>
      {proUnlocked ? (
        <PackStatus />
      ) : (
        <Button
          icon={isLargeText ? undefined : 'unlock'}
          label={t('edition.unlock', { total })}
          onPress={() => navigation.navigate('Unlock')}
        />
      )}
    </HeroCard>
  );
}
