import type {PostedCatch} from '@tailspan/core/posts/post';
import {useRef, useState} from 'react';
import {
  FlatList,
  type ListRenderItem,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {fixedColors} from '../../helpers/theme';
import {CarouselControls} from './CarouselControls';
import {CarouselSlide} from './CarouselSlide';
import {type AutoplayConditions, useAutoplay} from './useAutoplay';

const styles = StyleSheet.create({
  carousel: {backgroundColor: fixedColors.black},
});

interface CarouselProps extends AutoplayConditions {
  catches: PostedCatch[];
  onOpenCatch: (catchId: string) => void;
}

/** Pages through a post's catches at the full width of the window. */
export const Carousel = ({
  catches,
  onOpenCatch,
  isInView,
  isMotionReduced,
}: CarouselProps) => {
  const {width} = useWindowDimensions();
  const listRef = useRef<FlatList<PostedCatch>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const slideCount = catches.length;
  const hasSeveralSlides = slideCount > 1;
  // The slide that was scrolled to can have been deleted since.
  const currentIndex = Math.min(scrolledIndex, slideCount - 1);

  const scrollByStep = (step: 1 | -1) => {
    const index = (currentIndex + step + slideCount) % slideCount;
    const isAdjacent = Math.abs(index - currentIndex) === 1;
    listRef.current?.scrollToIndex({
      index,
      animated: isAdjacent && !isMotionReduced,
    });
  };

  const {isPaused, setIsPaused, setIsPressed, setIsDragged} = useAutoplay(
    {isInView: isInView && hasSeveralSlides, isMotionReduced},
    () => scrollByStep(1),
  );

  const handleStep = (step: 1 | -1) => {
    setIsPaused(true);
    scrollByStep(step);
  };

  const renderSlide: ListRenderItem<PostedCatch> = ({item, index}) => (
    <CarouselSlide
      fish={item}
      index={index}
      slideCount={slideCount}
      isCurrent={index === currentIndex}
      width={width}
      onPress={() => onOpenCatch(item.id)}
      onLongPress={() => setIsPaused(true)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );

  return (
    <View style={styles.carousel}>
      <FlatList
        ref={listRef}
        data={catches}
        renderItem={renderSlide}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        horizontal
        pagingEnabled
        bounces={false}
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        onScrollBeginDrag={() => setIsDragged(true)}
        onScrollEndDrag={() => setIsDragged(false)}
      />
      {hasSeveralSlides && (
        <CarouselControls
          currentIndex={currentIndex}
          slideCount={slideCount}
          isPaused={isPaused}
          onPausedChange={setIsPaused}
          onStep={handleStep}
        />
      )}
    </View>
  );
};
