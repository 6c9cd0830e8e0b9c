import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';

interface CardProps extends ViewProps {
  children: ReactNode;
}

/** A bordered group with a divider between its direct children. */
export function Card({ children, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      <View style={styles.rows}>
        {Children.map(children, child => child && <View style={styles.row}>{child}</View>)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // Moves the first row's divider outside the card, which clips it.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderColor: colors.outline },
}));
