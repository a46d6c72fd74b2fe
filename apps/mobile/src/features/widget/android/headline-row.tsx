import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetRow } from '../widget-content';
import { TextLine } from './text-line';
import type { WidgetMetrics } from './widget-metrics';
import type { WidgetStyles } from './widget-styles';
import { wrapHeadline } from './wrap-headline';

interface HeadlineRowProps {
  row: WidgetRow;
  rank: number;
  metrics: WidgetMetrics;
  styles: WidgetStyles;
}

export function HeadlineRow({ row, rank, metrics, styles }: HeadlineRowProps): ReactElement {
  const lines = wrapHeadline(row.headline, metrics.headlineWidthEm, metrics.maxLineCount);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={row.accessibilityLabel}
      style={styles.row}
    >
      <FlexWidget style={styles.horizontal}>
        <TextLine text={String(rank)} style={styles.rank} />
        <FlexWidget>
          {lines.map(({ prefix, amount, suffix }, lineIndex) => (
            <FlexWidget key={lineIndex} style={styles.horizontal}>
              <TextLine text={prefix} style={styles.headline} />
              <TextLine text={amount} style={styles.amount} />
              <TextLine text={suffix} style={styles.headline} />
            </FlexWidget>
          ))}
          {metrics.hasDetails && <TextLine text={row.details} style={styles.details} />}
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}
