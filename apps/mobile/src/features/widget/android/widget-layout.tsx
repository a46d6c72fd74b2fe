import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';

import type { WidgetSnapshot } from '../../../services/widget-publisher';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../../ui/theme/colors';
import { buildWidgetContent, type WidgetContent } from '../widget-content';
import { HeadlineRow } from './headline-row';
import { TextLine } from './text-line';
import { calculateWidgetMetrics, type WidgetMetrics, type WidgetSize } from './widget-metrics';
import { createWidgetStyles } from './widget-styles';

interface WidgetCardProps {
  content: WidgetContent;
  metrics: WidgetMetrics;
  colors: Colors;
}

/**
 * The widget library calls this and its descendants as plain functions, so hooks
 * are unavailable.
 */
function WidgetCard({
  content: { updateLabel, rows },
  metrics,
  colors,
}: WidgetCardProps): ReactElement {
  const styles = createWidgetStyles(colors, metrics);
  return (
    <FlexWidget style={styles.card}>
      <FlexWidget
        clickAction="OPEN_APP"
        accessibilityLabel={`Dollar Docket. ${updateLabel}`}
        style={styles.header}
      >
        <TextLine text="Dollar Docket" style={styles.appName} />
        <TextLine text={updateLabel} style={styles.updateLabel} />
      </FlexWidget>
      {rows.length > 0 ? (
        <FlexWidget style={styles.rows}>
          {rows.map((row, index) => (
            <HeadlineRow
              key={row.url}
              row={row}
              rank={index + 1}
              metrics={metrics}
              styles={styles}
            />
          ))}
        </FlexWidget>
      ) : (
        <FlexWidget
          clickAction="OPEN_APP"
          accessibilityLabel="No stories yet. Open the app to load the feed."
          style={styles.emptyState}
        >
          <TextLine text="No stories yet" style={styles.emptyTitle} />
          <TextLine text="Open the app to load the feed." style={styles.details} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

/** Returns both color schemes, between which Android switches without running the app. */
export function renderWidgetLayout(
  snapshot: WidgetSnapshot,
  size: WidgetSize,
): WidgetRepresentation {
  const content = buildWidgetContent(snapshot, new Date());
  const metrics = calculateWidgetMetrics(size, PixelRatio.getFontScale());
  return {
    light: <WidgetCard content={content} metrics={metrics} colors={LIGHT_COLORS} />,
    dark: <WidgetCard content={content} metrics={metrics} colors={DARK_COLORS} />,
  };
}
