import { sortBirdsByName } from '@/catalog/collation';
import { HABITAT_TAGS } from '@/catalog/types';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { HeroCard } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { FeatureRow } from '@/components/FeatureRow';
import { HABITAT_ICONS } from '@/components/iconNames';
import { NameGroup } from '@/components/lists/NameGroup';
import { Mascot } from '@/components/Mascot';
import { Notice } from '@/components/Notice';
import { Row, RowContent } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useLayout } from '@/hooks/useLayout';
import { useUnlock } from '@/hooks/useUnlock';
import type { ScreenProps } from '@/navigation/routes';

export function UnlockScreen({ navigation }: ScreenProps<'Unlock'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const { birds } = useServices().bundledCatalog;
  // Settings shows the download. The user may have left already while the store was answering.
  const unlock = useUnlock(() => navigation.isFocused() && navigation.goBack());
  const proBirds = sortBirdsByName(
    birds.filter((bird) => bird.edition === 'pro'),
    language,
  );

  const footer = unlock ? (
    <>
      {unlock.failure && (
        <Notice isError={unlock.failure !== 'cancelled'} message={t(`unlock.result.${unlock.failure}`)} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('unlock.restore')}
          isDisabled={unlock.isPending}
          onPress={unlock.restoreUnlock}
        />
        <Button label={t('unlock.purchase')} isBusy={unlock.isPending} onPress={unlock.purchaseUnlock} />
      </ButtonRow>
    </>
  ) : (
    <>
      <Notice message={t('unlock.unavailable')} />
      <Button variant="secondary" label={t('unlock.continueLight')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen title={t('unlock.title')} layout="wide" footer={footer}>
      <Columns
        first={
          <HeroCard>
            <Row>
              {!isLargeText && <Mascot size={84} />}
              <RowContent>
                <Text role="heading" variant="title">
                  {t('unlock.headline', { total: birds.length })}
                </Text>
              </RowContent>
            </Row>
            <FeatureRow
              icon="dove"
              title={t('unlock.birdsTitle', { total: proBirds.length })}
              text={t('unlock.birdsText')}
            />
            <FeatureRow icon="download" title={t('unlock.offlineTitle')} text={t('unlock.offlineText')} />
          </HeroCard>
        }
        second={
          <Section title={t('unlock.addedBirds')}>
            {HABITAT_TAGS.map((tag) => (
              <NameGroup
                key={tag}
                initialCount={12}
                icon={HABITAT_ICONS[tag]}
                title={t(`habitat.${tag}`)}
                names={proBirds
                  .filter((bird) => bird.habitatTags[0] === tag)
                  .map((bird) => bird.names[language])}
              />
            ))}
          </Section>
        }
      />
    </Screen>
  );
}
