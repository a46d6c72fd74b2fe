import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { createThemedStyles, useColors } from './theme/theme';
import { MIN_TOUCH_TARGET, RADII, SPACING } from './theme/tokens';
import { Touchable } from './touchable';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: 'form' | 'search';
  icon?: IconName;
  hasError?: boolean;
}

/** A single-line input with a clear button on both platforms. */
export function TextField({
  label,
  variant = 'form',
  icon,
  hasError = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View
      style={[
        styles.field,
        styles[variant],
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.brandControlBackground}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable aria-label="Clear text" onPress={clearText} style={styles.clearButton}>
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  form: { minHeight: 52, borderRadius: RADII.control },
  search: { flex: 1, borderRadius: RADII.capsule },
  focused: { borderColor: colors.starSelected },
  invalid: { borderColor: colors.error },
  // The field's border shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontSize: 17,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
}));
