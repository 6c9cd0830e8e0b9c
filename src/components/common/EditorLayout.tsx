import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSidePanelWidth } from '../../hooks/useSidePanelWidth';
import { useSnackbarOffset } from '../../hooks/useSnackbarOffset';
import type { EdgePadding } from '../../map/MapViewProps';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, FLOATING_SHADOW, RADII } from '../../theme/metrics';
import { FormScrollView } from './FormScrollView';

const FOOTER_PADDING = 12;
const MIN_MAP_HEIGHT = 190;
/** On a shorter map a hint would cover the pin or the route. */
const MIN_MAP_HEIGHT_FOR_HINT = 260;
const HINT_HEIGHT = 52;

interface EditorLayoutProps {
  /** insets are the edges of the map that a hint, the panel's corners or the system cover. */
  renderMap: (insets: Partial<EdgePadding>, hasRoomForHint: boolean) => ReactNode;
  /** Stays visible below the scrolling children and above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** A map with a form below it, or beside it in landscape and on tablets. */
export function EditorLayout({ renderMap, footer, children }: EditorLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sidePanelWidth = useSidePanelWidth();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const [mapSize, handleMapLayout] = useLayoutSize(useWindowDimensions());
  const hasRoomForHint = mapSize.height >= MIN_MAP_HEIGHT_FOR_HINT;
  const mapInsets = {
    top: hasRoomForHint ? HINT_HEIGHT : 0,
    right: insets.right,
    bottom: sidePanelWidth ? bottomInset : RADII.sheet,
  };
  useSnackbarOffset(bottomInset + BUTTON_HEIGHT + FOOTER_PADDING);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, sidePanelWidth !== null && styles.sideBySide]}
    >
      <View
        onLayout={handleMapLayout}
        style={[styles.map, { minHeight: isKeyboardVisible ? RADII.sheet : MIN_MAP_HEIGHT }]}
      >
        {renderMap(mapInsets, hasRoomForHint)}
      </View>
      <View
        style={[
          sidePanelWidth ? [styles.sidePanel, { width: sidePanelWidth }] : styles.bottomPanel,
          { paddingLeft: insets.left, paddingBottom: bottomInset },
        ]}
      >
        <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  map: { flex: 1, overflow: 'hidden' },
  sidePanel: {
    paddingTop: 8,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  bottomPanel: {
    flexShrink: 1,
    marginTop: -RADII.sheet,
    paddingTop: 12,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: 12, paddingHorizontal: 16, paddingVertical: 4 },
  footer: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: FOOTER_PADDING },
}));
