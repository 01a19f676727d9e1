import { screen } from '@testing-library/react-native';
import { renderApp } from '../app/renderApp';
import { openTile, pressControl, typeText } from '../app/userActions';

const COURSE = {
  id: 'course',
  name: 'Course',
  birdIds: ['turdus-merula', 'parus-major', 'pica-pica', 'apus-apus', 'upupa-epops'],
};

let device;
const readStoredLists = () => JSON.parse(device.keyValueStore.values.get('pirol.lists.v1'));

beforeEach(async () => {
  device = await renderApp({ lists: [COURSE] });
  await pressControl('Lists');
});

describe('a pasted list', () => {
  beforeEach(() => pressControl('Paste a list'));

  it('previews matched, Pro-only, ambiguous and unknown entries', async () => {
    await typeText('Bird names', '1. Amsel\n2. Huppe fasciée\n3. Specht\n4. Pinguin\n5. Robin');

    for (const title of ['Matched · 2', 'Pro only · 1', 'Which bird? · 1', 'Not recognised · 1']) {
      expect(screen.getByText(title)).toBeVisible();
    }
  });

  it('is saved with its Pro birds and the chosen candidate', async () => {
    await typeText('Name of the list', ' Spring ');
    await typeText('Bird names', 'Amsel, Wiedehopf, Specht');
    await pressControl('Green Woodpecker', 'checkbox');

    await pressControl('Save · 3 birds');

    expect(readStoredLists()[1]).toMatchObject({
      name: 'Spring',
      birdIds: ['turdus-merula', 'upupa-epops', 'picus-viridis'],
    });
  });

  it('is refused above 100,000 characters', async () => {
    await typeText('Bird names', 'Amsel\n'.repeat(16_667));

    expect(
      screen.getByText('This text is longer than 100,000 characters. Paste only the names.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
  });

  it('is not discarded without a question', async () => {
    await typeText('Bird names', 'Amsel');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

it('shows a new list among the lists', async () => {
  await pressControl('New list');
  await pressControl('Blackcap', 'checkbox');

  await pressControl('Save · 1 bird');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'List 2, 1 bird' })).toBeVisible();
});

it('offers a ready list by habitat as a quiz pool', async () => {
  await pressControl('Back');
  await openTile('Quiz');

  await pressControl('From a list…', 'radio');
  await pressControl('Forest', 'radio');
  await pressControl('Start');

  expect(device.storedProgress.session.poolBirdIds).toContain('periparus-ater');
  expect(device.storedProgress.session.poolBirdIds).not.toContain('alauda-arvensis');
});

describe('a saved list', () => {
  beforeEach(() => openTile('Course'));

  it('serves as a quiz pool', async () => {
    await pressControl('Quiz');
    await pressControl('Start');

    expect(device.storedRound.choiceBirdIds.sort()).toEqual([
      'apus-apus',
      'parus-major',
      'pica-pica',
      'turdus-merula',
    ]);
  });

  it('keeps its Pro birds through an edit', async () => {
    await pressControl('Edit list');
    await pressControl('Blackbird', 'checkbox');

    await pressControl('Save · 4 birds');

    expect(readStoredLists()[0].birdIds).toEqual(['parus-major', 'pica-pica', 'apus-apus', 'upupa-epops']);
  });

  it('is deleted after confirmation', async () => {
    await pressControl('Delete list');
    await pressControl('Delete');

    expect(readStoredLists()).toEqual([]);
  });
});
