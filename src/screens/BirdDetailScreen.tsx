import { hyphenateName } from '@/catalog/hyphenateName';
import { BirdDetailPane } from '@/components/detail/BirdDetailPane';
import { Screen } from '@/components/Screen';
import { useCatalog } from '@/context/CatalogContext';
import { useMixer } from '@/context/MixerContext';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenProps } from '@/navigation/routes';

export function BirdDetailScreen({ route }: ScreenProps<'BirdDetail'>) {
  const mixer = useMixer();
  const { width } = useLayout();
  const { birdsById, getBirdName } = useCatalog();
  const { birdId } = route.params;
  const bird = birdsById.get(birdId);

  return (
    <Screen
      title={hyphenateName(getBirdName(birdId))}
      layout="custom"
      onMagicTap={() => bird && mixer.toggleSolo(bird.recordings[0])}
    >
      {bird && <BirdDetailPane bird={bird} width={width} />}
    </Screen>
  );
}
