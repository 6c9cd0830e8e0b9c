import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { computeSectionOffset, SHEET_SECTIONS } from '../../hooks/route/computeSheetLayout';
import { usePlanAnchor } from '../../hooks/route/usePlanAnchor';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RouteSheetSection } from './RouteSheetSection';
import type { SheetContainerProps } from './SheetContainerProps';

const TOP_PADDING = 16;

export function RouteSidePanel({ sheet, renderSections }: SheetContainerProps): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const planOffset = TOP_PADDING + computeSectionOffset('plan', sheet.sectionHeights);
  const handleScroll = usePlanAnchor(scrollView, planOffset);
  const sections = renderSections(() => scrollView.current?.scrollTo({ y: planOffset }));

  return (
    <View style={[styles.panel, { width: sheet.sidePanelWidth }]}>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {SHEET_SECTIONS.map(section => (
          <RouteSheetSection key={section} sheet={sheet} section={section}>
            {sections[section]}
          </RouteSheetSection>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderRightWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  content: { flexGrow: 1, paddingTop: TOP_PADDING },
}));
