import { createThemedStyles } from '../../theme/createThemedStyles';

export const useRouteSheetStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  section: { gap: 12, paddingHorizontal: 16, paddingBottom: 12 },
  plan: {
    flexGrow: 1,
    gap: 16,
    padding: 16,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.canvas,
  },
}));
