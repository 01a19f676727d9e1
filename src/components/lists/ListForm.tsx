import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useStorage } from '@/context/StorageContext';
import { MAX_LIST_NAME_LENGTH, upsertBirdList, type BirdList } from '@/practice/birdLists';
import { createId } from '@/quiz/random';
import { Button } from '../Button';
import { LeaveGuard } from '../LeaveGuard';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { TextField } from '../TextField';

type Props = Pick<ComponentProps<typeof Screen>, 'title' | 'layout'> & {
  /** Undefined for a new list. */
  savedList?: BirdList;
  birdIds: string[];
  hasUnsavedBirds: boolean;
  /** Shown above Save. */
  warning?: string;
  renderContent: (nameField: ReactNode) => ReactNode;
};

/** The screen around the two ways to fill a list: its name, Save, and the confirmation before changes are lost. */
export function ListForm({
  savedList,
  birdIds,
  hasUnsavedBirds,
  warning,
  renderContent,
  ...screenProps
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getNow, random } = useServices();
  const { lists } = useStorage();
  const [id] = useState(() => savedList?.id ?? createId(getNow(), random));
  const savedName = savedList?.name ?? '';
  const [name, setName] = useState(savedName);
  const defaultName = savedName || t('lists.defaultName', { number: lists.getState().length + 1 });

  function saveList() {
    lists.update((current) => upsertBirdList(current, { id, name: name.trim() || defaultName, birdIds }));
    if (savedList) navigation.dispatch(StackActions.popTo('ListDetail', { listId: id }));
    else navigation.dispatch(StackActions.replace('ListDetail', { listId: id }));
  }

  return (
    <>
      <Screen
        {...screenProps}
        footer={
          <>
            {warning && <Notice isError message={warning} />}
            <Button
              label={t('lists.save', { count: birdIds.length })}
              isDisabled={birdIds.length === 0}
              onPress={saveList}
            />
          </>
        }
      >
        {renderContent(
          <TextField
            label={t('lists.name')}
            placeholder={defaultName}
            value={name}
            maxLength={MAX_LIST_NAME_LENGTH}
            onChangeText={setName}
          />,
        )}
      </Screen>
      <LeaveGuard
        isActive={hasUnsavedBirds || name !== savedName}
        title={t('lists.discardTitle')}
        message={t('lists.discardMessage')}
        confirmLabel={t('common.discard')}
      />
    </>
  );
}
