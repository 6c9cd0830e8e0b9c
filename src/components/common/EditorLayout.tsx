import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useSidePanelWidth } from '../../hooks/useSidePanelWidth';
import { useSnackbarOffset } from '../../hooks/useSnackbarOffset';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BUTTON_HEIGHT, FLOATING_SHADOW, RADII } from '../../theme/metrics';
import { FormScrollView } from './FormScrollView';

const FOOTER_PADDING = 12;
const MIN_MAP_HEIGHT = 190;

interface EditorLayoutProps {
  /** Receives the edges of the map that the panel's corners or the system cover. */
  renderMap: (insets: { right: number; bottom: number }) => ReactNode;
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
  useSnackbarOffset(bottomInset + BUTTON_HEIGHT + FOOTER_PADDING);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, sidePanelWidth !== null && styles.sideBySide]}
    >
      <View style={[styles.map, { minHeight: isKeyboardVisible ? RADII.sheet : MIN_MAP_HEIGHT }]}>
        {renderMap({ right: insets.right, bottom: sidePanelWidth ? bottomInset : RADII.sheet })}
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
  sidePanel: { borderRightWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  bottomPanel: {
    flexShrink: 1,
    marginTop: -RADII.sheet,
    paddingTop: 4,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
  footer: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: FOOTER_PADDING },
}));
