import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The length of the swipe over which the Delete button fades in. */
const FADE_DISTANCE = 48;

interface SwipeToDeleteProps {
  itemId: string;
  isEnabled: boolean;
  /** Changing it to false closes the row. Only a swipe opens it. */
  isSwiped: boolean;
  onSwipedChange: (itemId: string, isSwiped: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals a Delete button when its children are swiped to the left. */
export function SwipeToDelete({
  itemId,
  isEnabled,
  isSwiped,
  onSwipedChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // FlashList recycles this component, with its offset, for another item.
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  function handleDelete(): void {
    onSwipedChange(itemId, false);
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootFriction={8}
      onSwipeableWillOpen={() => onSwipedChange(itemId, true)}
      onSwipeableWillClose={() => onSwipedChange(itemId, false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
      renderRightActions={(_, offsetX) => (
        <DeleteAction offsetX={offsetX} isRevealed={isSwiped} onPress={handleDelete} />
      )}
    >
      {children}
    </Swipeable>
  );
}

interface DeleteActionProps {
  offsetX: SharedValue<number>;
  isRevealed: boolean;
  onPress: () => void;
}

function DeleteAction({ offsetX, isRevealed, onPress }: DeleteActionProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.abs(offsetX.get()) / FADE_DISTANCE, 1),
  }));
  return (
    <Animated.View aria-hidden={!isRevealed} style={[styles.action, fadeStyle]}>
      <Touchable onPress={onPress} focusable={isRevealed} style={styles.button}>
        <Icon name="trash-outline" color="onAccent" />
        <Text variant="footnoteStrong" color="onAccent">
          {t('common.delete')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, margin: 4, borderRadius: RADII.card },
  content: { flexGrow: 1 },
  action: { paddingLeft: 8 },
  button: {
    flex: 1,
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.destructive,
  },
}));
