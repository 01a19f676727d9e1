import { PlayableBirdCard } from '@/components/bird/PlayableBirdCard';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DeleteButton } from '@/components/DeleteButton';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { NameGroup } from '@/components/lists/NameGroup';
import { Row, RowContent } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import { useBirdList } from '@/hooks/useBirdLists';
import { useSetting } from '@/hooks/useSetting';
import type { ScreenProps } from '@/navigation/routes';

export function ListDetailScreen({ navigation, route }: ScreenProps<'ListDetail'>) {
  const { t } = useTranslation();
  const { birdsById, getBirdName } = useCatalog();
  const { lists } = useStorage();
  const { listId } = route.params;
  const { list, birds } = useBirdList(listId);
  const [quizSettings, setQuizSettings] = useSetting('quiz');
  const [practiceListId, setPracticeListId] = useSetting('practiceListId');
  if (!list) {
    return (
      <Screen title={t('lists.title')}>
        <EmptyState message={t('lists.deleted')} />
      </Screen>
    );
  }

  const isCustom = lists.getState().some(({ id }) => id === listId);
  const unavailableNames = list.birdIds.filter((birdId) => !birdsById.has(birdId)).map(getBirdName);

  function deleteList() {
    navigation.goBack();
    lists.update((current) => current.filter(({ id }) => id !== listId));
  }

  function openQuizSetup() {
    setQuizSettings({ ...quizSettings, listId });
    navigation.navigate('QuizSetup');
  }

  const deleteButton = (
    <DeleteButton
      label={t('lists.delete')}
      title={t('lists.deleteTitle')}
      message={t('lists.deleteMessage', { name: list.name })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteList}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="graduation-cap"
        label={t('exam.title')}
        onPress={() => navigation.navigate('ExamSetup', { listId })}
      />
      <Button icon="play" label={t('quiz.title')} onPress={openQuizSetup} />
    </ButtonRow>
  );
  return (
    <Screen title={list.name} layout="custom" headerAction={isCustom && deleteButton} footer={footer}>
      <List
        variant="cards"
        data={birds}
        keyExtractor={(bird) => bird.id}
        renderItem={({ item }) => (
          <PlayableBirdCard
            bird={item}
            link={{
              label: t('detail.open', { name: getBirdName(item.id) }),
              onPress: () => navigation.navigate('BirdDetail', { birdId: item.id }),
            }}
          />
        )}
        ListHeaderComponent={
          <>
            <Row>
              <RowContent>
                <Text variant="title">{t('common.birdCount', { count: list.birdIds.length })}</Text>
              </RowContent>
              {isCustom && (
                <IconButton
                  label={t('lists.edit')}
                  icon="pen"
                  color="primary"
                  fill="surface"
                  onPress={() => navigation.navigate('ListEdit', { listId })}
                />
              )}
            </Row>
            <SwitchRow
              label={t('lists.useForPractice')}
              value={practiceListId === listId}
              onChange={(isOn) => setPracticeListId(isOn ? listId : null)}
            />
          </>
        }
        ListFooterComponent={
          <NameGroup
            icon="lock"
            title={t('paste.proOnly')}
            hint={t('paste.proOnlyHint')}
            names={unavailableNames}
          />
        }
      />
    </Screen>
  );
}
