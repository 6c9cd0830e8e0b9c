import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetSection } from '../../hooks/route/computeSheetLayout';
import type { RouteSheetState } from '../../hooks/route/useRouteSheet';
import { createThemedStyles } from '../../theme/createThemedStyles';

export interface RouteSheetSectionProps {
  sheet: RouteSheetState;
  section: SheetSection;
  children: ReactNode;
}

/** Pads one section of the route sheet and reports its height, which is 0 without children. */
export function RouteSheetSection({
  sheet,
  section,
  children,
}: RouteSheetSectionProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const style = [
    styles.section,
    { paddingLeft: insets.left + 16 },
    section === 'plan' && [styles.plan, { paddingBottom: insets.bottom + 16 }],
  ];
  return (
    <View
      onLayout={event => sheet.handleSectionLayout(section, event)}
      style={children ? style : undefined}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: 12, paddingRight: 16, paddingBottom: 12 },
  plan: {
    flexGrow: 1,
    gap: 16,
    paddingTop: 16,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.canvas,
  },
}));
