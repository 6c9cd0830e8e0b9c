import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADII } from '../../theme/metrics';
import { FONTS, MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** Fixed text after the input, such as a file extension. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="bodyStrong" color="onSurfaceVariant">
        {label}
      </Text>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {suffix ? (
          <Text color="onSurfaceVariant" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </View>
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color="error" />
          <Text role="alert" variant="footnote" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 4 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.canvas,
  },
  focused: { borderColor: colors.accentLine },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.onSurface,
  },
  suffix: { paddingRight: 14 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  errorText: { flex: 1 },
}));
