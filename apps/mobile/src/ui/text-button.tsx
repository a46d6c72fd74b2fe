import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends Pick<TouchableProps, 'aria-label' | 'onPress'> {
  label: string;
}

/** The action at the trailing edge of a header. */
export function TextButton({ label, ...touchableProps }: TextButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <AppText variant="callout" weight="600" color="amountText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'flex-end', justifyContent: 'center' } });
