import sharp from 'sharp';
import { renderIllustration } from './renderIllustration';

it('renders an opaque PNG of 1200×800 pixels', async () => {
  const metadata = await sharp(await renderIllustration('parus-major')).metadata();

  expect(metadata).toMatchObject({ format: 'png', width: 1200, height: 800, hasAlpha: false });
});

it('renders the same bytes twice', async () => {
  const first = await renderIllustration('turdus-philomelos');
  const second = await renderIllustration('turdus-philomelos');

  expect(first.equals(second)).toBe(true);
});

it('rejects a bird without a plumage file', async () => {
  await expect(renderIllustration('raphus-cucullatus')).rejects.toThrow('raphus-cucullatus.json');
});
