import { Pressable } from '@trisplit/ui';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { twJoin } from 'tailwind-merge';
import { clamp } from '@/domain/limits';

type PagerProps<Page> = {
  pages: Page[];
  renderPage: (page: Page, isCurrent: boolean) => ReactNode;
};

/** Horizontally swiped pages. Their indicator is a button that advances cyclically. */
export function Pager<Page>({ pages, renderPage }: PagerProps<Page>) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [currentIndex, setCurrentIndex] = useState(0);
  const pageCount = pages.length;

  function trackCurrentPage({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const pageWidth = nativeEvent.layoutMeasurement.width;
    if (pageWidth === 0) return;
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
    setCurrentIndex(clamp(nearestIndex, { min: 0, max: pageCount - 1 }));
  }

  function showNextPage() {
    const nextIndex = (currentIndex + 1) % pageCount;
    setCurrentIndex(nextIndex);
    scrollViewRef.current?.scrollTo({ x: nextIndex * pageSize.width, animated: false });
  }

  return (
    <View className="aspect-[4/3] overflow-hidden rounded-card">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        scrollEnabled={pageCount > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        onScroll={trackCurrentPage}
      >
        {pages.map((page, index) => (
          <View
            key={index}
            aria-hidden={index !== currentIndex}
            className="overflow-hidden"
            style={pageSize}
          >
            {renderPage(page, index === currentIndex)}
          </View>
        ))}
      </ScrollView>
      {pageCount > 1 && (
        <Pressable
          aria-label={t('exerciseDetail.gallery.nextPage', { number: currentIndex + 1, pageCount })}
          className="absolute top-0 right-0 h-11 flex-row items-center gap-1.5 px-4"
          onPress={showNextPage}
        >
          {pages.map((_, index) => (
            <View
              key={index}
              className={twJoin(
                'h-1.5 rounded-full',
                index === currentIndex ? 'w-4 bg-foreground' : 'w-1.5 bg-foreground/30',
              )}
            />
          ))}
        </Pressable>
      )}
    </View>
  );
}
