import { useState } from 'react';
import { BirdPicker } from '@/components/lists/BirdPicker';
import { ListForm } from '@/components/lists/ListForm';
import { useTranslation } from '@/context/LanguageContext';
import { useBirdList } from '@/hooks/useBirdLists';
import type { ScreenProps } from '@/navigation/routes';

export function ListEditScreen({ route }: ScreenProps<'ListEdit'>) {
  const { t } = useTranslation();
  const { list } = useBirdList(route.params.listId);
  const savedBirdIds = list?.birdIds ?? [];
  const [birdIds, setBirdIds] = useState(savedBirdIds);

  return (
    <ListForm
      title={t(list ? 'lists.edit' : 'lists.create')}
      layout="custom"
      savedList={list}
      birdIds={birdIds}
      hasUnsavedBirds={birdIds.join() !== savedBirdIds.join()}
      renderContent={(nameField) => <BirdPicker header={nameField} birdIds={birdIds} onChange={setBirdIds} />}
    />
  );
}
