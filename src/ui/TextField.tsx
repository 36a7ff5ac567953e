import { Input, makeStyles, useTheme } from '@rneui/themed';
import type { ReactNode, Ref } from 'react';
import { type TextInputProps, View } from 'react-native';

import { AlertText } from './AlertText';
import { Text } from './Text';
import { RADII, SPACING, TYPOGRAPHY } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'children'> {
  label: string;
  /** Shows the label inside the empty field instead of above it. */
  isCompact?: boolean;
  errorMessage?: string;
  ref?: Ref<never>;
}

export function TextField({
  label,
  isCompact = false,
  errorMessage,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, mode } = useTheme().theme;
  return (
    <View style={styles.field}>
      {!isCompact && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Input
        accessibilityLabel={label}
        placeholder={isCompact ? label : undefined}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={mode}
        renderErrorMessage={false}
        containerStyle={styles.container}
        inputContainerStyle={styles.inputContainer}
        inputStyle={[
          styles.input,
          props.multiline && styles.multiline,
          errorMessage !== undefined && styles.invalid,
        ]}
        {...props}
      />
      {errorMessage !== undefined && <AlertText variant="caption">{errorMessage}</AlertText>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  container: { paddingHorizontal: 0 },
  inputContainer: { borderBottomWidth: 0 },
  input: {
    ...TYPOGRAPHY.body,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  multiline: { maxHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
}));
