import { useDeferredValue, useMemo, useState } from 'react';
import { Columns } from '@/components/Columns';
import { AmbiguousEntries } from '@/components/lists/AmbiguousEntries';
import { ListForm } from '@/components/lists/ListForm';
import { NameGroup } from '@/components/lists/NameGroup';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useNameIndex } from '@/hooks/useNameIndex';
import { toggleBirdId } from '@/practice/birdLists';
import { MAX_PASTED_LENGTH, parsePastedList } from '@/practice/pastedList';

const NO_ENTRIES = { birdIds: [], duplicateCount: 0, ambiguousEntries: [], unknownEntries: [] };

export function ListPasteScreen() {
  const { t } = useTranslation();
  const { birdsById, getBirdName } = useCatalog();
  const getNameIndex = useNameIndex();
  const [text, setText] = useState('');
  const [selectedBirdIds, setSelectedBirdIds] = useState<string[]>([]);
  const deferredText = useDeferredValue(text);
  const result = useMemo(
    () => (deferredText === '' ? null : parsePastedList(deferredText, getNameIndex())),
    [deferredText, getNameIndex],
  );

  const entries = result?.status === 'parsed' ? result : NO_ENTRIES;
  // A selected candidate counts only while its entry is still in the text.
  const candidateBirdIds = entries.ambiguousEntries.flatMap((entry) => entry.candidateBirdIds);
  const birdIds = [
    ...new Set([...entries.birdIds, ...selectedBirdIds.filter((id) => candidateBirdIds.includes(id))]),
  ];

  const unresolvedCount = entries.ambiguousEntries.filter(
    (entry) => !entry.candidateBirdIds.some((id) => birdIds.includes(id)),
  ).length;

  const textField = (
    <TextField
      multiline
      label={t('paste.label')}
      placeholder={t('paste.placeholder')}
      value={text}
      onChangeText={setText}
      errorMessage={
        result?.status === 'tooLong' ? t('paste.tooLong', { limit: MAX_PASTED_LENGTH }) : undefined
      }
    />
  );
  const preview = (
    <>
      {text === '' && <Notice message={t('paste.hint')} />}
      <AmbiguousEntries
        entries={entries.ambiguousEntries}
        selectedBirdIds={birdIds}
        onToggle={(birdId) => setSelectedBirdIds(toggleBirdId(selectedBirdIds, birdId))}
      />
      <NameGroup
        icon="times-circle"
        color="wrong"
        title={t('paste.unknown')}
        hint={t('paste.unknownHint')}
        names={entries.unknownEntries}
      />
      <NameGroup
        icon="check-circle"
        color="correct"
        title={t('paste.matched')}
        names={birdIds.filter((id) => birdsById.has(id)).map(getBirdName)}
      />
      <NameGroup
        icon="lock"
        title={t('paste.proOnly')}
        hint={t('paste.proOnlyHint')}
        names={birdIds.filter((id) => !birdsById.has(id)).map(getBirdName)}
      />
      {entries.duplicateCount > 0 && (
        <Notice message={t('paste.duplicates', { count: entries.duplicateCount })} />
      )}
    </>
  );
  return (
    <ListForm
      title={t('paste.title')}
      layout="wide"
      birdIds={birdIds}
      warning={unresolvedCount > 0 ? t('paste.unresolved', { count: unresolvedCount }) : undefined}
      hasUnsavedBirds={text !== ''}
      renderContent={(nameField) => (
        <Columns
          first={
            <>
              {nameField}
              {textField}
            </>
          }
          second={preview}
        />
      )}
    />
  );
}
