import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { GalleryControls } from '@/components/gallery/GalleryControls';
import { GalleryImage } from '@/components/gallery/GalleryImage';
import { GalleryPager } from '@/components/gallery/GalleryPager';
import { getMagicTapProps } from '@/components/magicTap';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useServices } from '@/context/ServicesContext';
import { ThemeContext } from '@/context/ThemeContext';
import { useGalleryAutoplay } from '@/hooks/useGalleryAutoplay';
import { darkColors } from '@/theme';

export function GalleryScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const mixer = useMixer();
  const catalog = useCatalog();
  const { screenReader } = useServices();
  // Fixed on opening, so that a download that ends meanwhile does not change the visible page.
  const [birds] = useState(catalog.birds);
  const [pageIndex, setPageIndex] = useState(0);
  const [isCaptionVisible, setIsCaptionVisible] = useState(true);
  const getPageBird = (index: number) => birds.at(index % birds.length);
  const bird = getPageBird(pageIndex);

  useGalleryAutoplay(bird);

  if (!bird) return null;

  const describePage = (pageBird: Bird) =>
    t('gallery.page', {
      name: catalog.getBirdName(pageBird.id),
      number: birds.indexOf(pageBird) + 1,
      total: birds.length,
    });
  const toggleCaption = () => setIsCaptionVisible((isVisible) => !isVisible);
  const showPage = (index: number) => {
    const pageBird = getPageBird(index);
    if (pageBird && index !== pageIndex) screenReader.announce(describePage(pageBird));
    setPageIndex(index);
  };

  return (
    <ThemeContext value={darkColors}>
      <View style={styles.screen} {...getMagicTapProps(() => mixer.toggleSolo(bird.recordings[0]))}>
        {isFocused && <StatusBar style="light" />}
        <GalleryPager
          pageIndex={pageIndex}
          onPageChange={showPage}
          onTap={toggleCaption}
          renderPage={(index) => {
            const pageBird = getPageBird(index);
            return pageBird && <GalleryImage bird={pageBird} />;
          }}
          accessible
          role="img"
          aria-label={describePage(bird)}
          accessibilityActions={[
            { name: 'next', label: t('gallery.next') },
            { name: 'previous', label: t('gallery.previous') },
          ]}
          onAccessibilityAction={(event) =>
            showPage(pageIndex + (event.nativeEvent.actionName === 'next' ? 1 : -1))
          }
        />

        <GalleryControls
          bird={bird}
          positionText={`${birds.indexOf(bird) + 1} / ${birds.length}`}
          isCaptionVisible={isCaptionVisible}
          onPrevious={() => showPage(pageIndex - 1)}
          onNext={() => showPage(pageIndex + 1)}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
});
