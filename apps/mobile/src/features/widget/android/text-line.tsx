import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetProps } from 'react-native-android-widget';

/**
 * One line of text. `style.fontSize` is in dp, because the layout applies the
 * user's font scale.
 */
export function TextLine({ text, style }: Pick<TextWidgetProps, 'text' | 'style'>): ReactElement {
  return (
    <TextWidget text={text} style={style} maxLines={1} truncate="END" allowFontScaling={false} />
  );
}
