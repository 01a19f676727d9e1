import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/context/LanguageContext';
import { useBirdLists, LIST_GROUPS } from '@/hooks/useBirdLists';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Dialog } from '../Dialog';
import { Section } from '../Section';

type Selection = {
  /** `null` is all birds. */
  listId: string | null;
  onChange: (listId: string | null) => void;
};

export function ListPicker({
  renderTrigger,
  ...selection
}: Selection & { renderTrigger: (openPicker: () => void) => ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && <ListPickerDialog {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ListPickerDialog({ listId, onChange, onClose }: Selection & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lists = useBirdLists();

  function selectList(selectedListId: string | null) {
    onClose();
    onChange(selectedListId);
  }

  function openLists() {
    onClose();
    navigation.navigate('Lists');
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('lists.manage')} onPress={openLists} />
      <Button label={t('common.close')} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Dialog title={t('lists.pickerTitle')} footer={footer} onClose={onClose}>
      <ChipRow>
        <Chip label={t('lists.allBirds')} isSelected={listId === null} onPress={() => selectList(null)} />
      </ChipRow>
      {LIST_GROUPS.filter((group) => lists[group].length > 0).map((group) => (
        <Section key={group} title={t(`lists.group.${group}`)}>
          <ChipRow>
            {lists[group].map(({ id, name, shortName = name }) => (
              <Chip
                key={id}
                label={shortName}
                spokenLabel={name}
                isSelected={id === listId}
                onPress={() => selectList(id)}
              />
            ))}
          </ChipRow>
        </Section>
      ))}
    </Dialog>
  );
}
