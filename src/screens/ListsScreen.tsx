import { StyleSheet, View } from 'react-native';
import { resolveBirdIds } from '@/catalog/availability';
import { ThumbnailRow } from '@/components/bird/ThumbnailRow';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconBadge } from '@/components/IconBadge';
import { LinkRow } from '@/components/LinkRow';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { LIST_GROUPS, useBirdLists } from '@/hooks/useBirdLists';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function ListsScreen({ navigation }: ScreenProps<'Lists'>) {
  const { t } = useTranslation();
  const { birdsById } = useCatalog();
  const lists = useBirdLists();

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="paste"
        label={t('paste.title')}
        onPress={() => navigation.navigate('ListPaste')}
      />
      <Button
        icon="plus"
        label={t('lists.create')}
        onPress={() => navigation.navigate('ListEdit', { listId: null })}
      />
    </ButtonRow>
  );
  return (
    <Screen title={t('lists.title')} layout="custom" footer={footer}>
      <List
        variant="cards"
        data={LIST_GROUPS.flatMap((group) => [group, ...lists[group]])}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <View style={index > 0 && styles.laterHeading}>
              <Section title={t(`lists.group.${item}`)}>
                {lists[item].length === 0 && <Text color="textSecondary">{t('lists.empty')}</Text>}
              </Section>
            </View>
          ) : (
            <LinkRow
              title={item.name}
              subtitle={t('common.birdCount', { count: item.birdIds.length })}
              decoration={
                item.icon ? (
                  <IconBadge icon={item.icon} />
                ) : (
                  <ThumbnailRow birds={resolveBirdIds(item.birdIds, birdsById)} />
                )
              }
              onPress={() => navigation.navigate('ListDetail', { listId: item.id })}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ laterHeading: { paddingTop: spacing.md } });
