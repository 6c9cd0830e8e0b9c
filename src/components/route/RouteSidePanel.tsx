import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { RouteSheetProps } from './RouteSheetProps';
import { useRouteSheetStyles } from './useRouteSheetStyles';

export function RouteSidePanel({
  sheet,
  renderSummary,
  profile,
  plan,
}: RouteSheetProps): ReactElement {
  const styles = useStyles();
  const sheetStyles = useRouteSheetStyles();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);

  return (
    <View style={[styles.panel, { width: sheet.sidePanelWidth, paddingLeft: insets.left }]}>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={sheetStyles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View onLayout={sheet.handleSummaryLayout} style={[sheetStyles.section, styles.summary]}>
          {renderSummary(() => scrollView.current?.scrollTo({ y: sheet.planOffset }))}
        </View>
        <View onLayout={sheet.handleProfileLayout} style={sheetStyles.section}>
          {profile}
        </View>
        <View style={[sheetStyles.plan, { paddingBottom: insets.bottom + 16 }]}>{plan}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderRightWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  summary: { paddingTop: 16 },
}));
