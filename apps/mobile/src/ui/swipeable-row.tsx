import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import type { ColorToken } from './theme/colors';
import { createThemedStyles, useColors } from './theme/theme';
import { CONTROL_MAX_FONT_SCALE } from './theme/tokens';
import { Touchable } from './touchable';

const ACTION_WIDTH = 76;

interface SwipeAction {
  label: string;
  icon: IconName;
  backgroundColor: ColorToken;
  onPress: () => void;
}

export interface SwipeableRowProps {
  actions: readonly SwipeAction[];
  /** The row closes when this becomes false, which lets a list keep only one row open. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Reveals `actions` at the trailing edge. `children` must offer them as accessibility actions. */
export function SwipeableRow({
  actions,
  isOpen,
  onOpen,
  onClose,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const rowRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isOpen) rowRef.current?.close();
  }, [isOpen]);

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label, icon, backgroundColor, onPress }) => (
          <View key={label} style={{ backgroundColor: colors[backgroundColor] }}>
            <Touchable
              onPress={() => {
                onClose();
                onPress();
              }}
              style={styles.action}
            >
              <Icon name={icon} color="textOnAction" />
              <AppText
                variant="caption"
                color="textOnAction"
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onOpen}
      onSwipeableWillClose={onClose}
      childrenContainerStyle={styles.content}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.cardBackground },
  actions: { flexDirection: 'row' },
  action: { flex: 1, width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
