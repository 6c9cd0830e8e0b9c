import { useEffect, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADII } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_OFFSET = 80;
/** In a shorter window a title of four lines would leave little room for the content. */
const MIN_HEIGHT_FOR_LONG_TITLE = 400;

interface SheetProps extends Pick<ModalLayerProps, 'hasPendingWork'> {
  title: string;
  /** A decoration before the title. Large text needs its room. */
  leading?: ReactNode;
  onClose: () => void;
  /** Stays visible below the scrolling children and above the keyboard. */
  footer?: ReactNode;
  /** Leaves scrolling and padding to the children. */
  hasVirtualizedList?: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. ModalLayer states the rules for its children. */
export function Sheet(props: SheetProps): ReactElement {
  useAnnouncement(props.title);
  return (
    <ModalLayer hasPendingWork={props.hasPendingWork} onDismiss={props.onClose}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

function SheetPanel({
  title,
  leading,
  onClose,
  footer,
  hasVirtualizedList,
  scrollViewRef,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const titleLineCount = height / fontScale < MIN_HEIGHT_FOR_LONG_TITLE ? 2 : 4;
  const isLargeText = useIsLargeText();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offsetY]);

  const dismissGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      offsetY.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (event.translationY > DISMISS_OFFSET) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <View
      style={[
        styles.container,
        { paddingTop: insets.top + 12, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.panel, { paddingBottom: insets.bottom }, offsetStyle]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            <SheetHandle />
            <View style={styles.header}>
              {!isLargeText && leading}
              <Text
                role="heading"
                variant="title"
                numberOfLines={titleLineCount}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.fill}
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="round"
                color="onSurfaceVariant"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {hasVirtualizedList ? (
          children
        ) : (
          <FormScrollView scrollViewRef={scrollViewRef} contentStyle={styles.content}>
            {children}
          </FormScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 8,
  },
  content: { gap: 16, paddingHorizontal: 16, paddingBottom: 12 },
  footer: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
}));
