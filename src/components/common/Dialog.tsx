import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { Text } from './Text';

interface DialogProps extends ModalLayerProps {
  title: string;
}

/** A centred modal card, open while it is mounted. */
export function Dialog({ title, children, ...layerProps }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <ModalLayer {...layerProps}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View role="dialog" aria-label={title} style={styles.card}>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 16, padding: 20 },
}));
