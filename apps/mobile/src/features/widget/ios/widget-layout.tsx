import { Divider, HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetProps, WidgetRowProps } from './widget-props';

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * use the @expo/ui imports under their own names, and nothing else from module scope. That excludes
 * the theme, and syntax that compiles to a Babel helper, such as spread.
 */
export function renderWidgetLayout(
  props: WidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const colors =
    environment.colorScheme === 'dark'
      ? {
          cardBackground: '#191B21',
          brandBackground: '#F2C230',
          textOnBrand: '#14161C',
          textPrimary: '#F3F2EE',
          textSecondary: '#A6AAB5',
          amountText: '#FFD968',
        }
      : {
          cardBackground: '#FFFFFF',
          brandBackground: '#FFCE32',
          textOnBrand: '#14161C',
          textPrimary: '#14161C',
          textSecondary: '#565B66',
          amountText: '#6E4A00',
        };
  const isLarge = environment.widgetFamily === 'systemLarge';
  // A tinted or clear home screen keeps only opacity, so text on an opaque fill would be invisible.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const rows = props.rows ?? [];
  const flexibleFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });

  const header = (
    <HStack
      modifiers={[
        lineLimit(1),
        padding({ horizontal: 16, top: isLarge ? 12 : 8, bottom: isLarge ? 10 : 6 }),
        foregroundStyle(isFullColor ? colors.textOnBrand : '#FFFFFF'),
        background(isFullColor ? colors.brandBackground : '#FFFFFF26'),
      ]}
    >
      <Text modifiers={[font({ textStyle: 'footnote', weight: 'bold' })]}>Dollar Docket</Text>
      <Spacer />
      <Text modifiers={[font({ textStyle: 'caption2' })]}>{props.updateLabel ?? ''}</Text>
    </HStack>
  );

  const emptyState = (
    <VStack alignment="leading" spacing={4} modifiers={[flexibleFrame]}>
      <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.textPrimary)]}>
        No stories yet
      </Text>
      <Text modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(colors.textSecondary)]}>
        Open the app to load the feed.
      </Text>
    </VStack>
  );

  function renderRow(row: WidgetRowProps, index: number): ReactElement {
    const textStyle = isLarge ? 'body' : 'footnote';
    return (
      <VStack key={row.url} spacing={0}>
        {index > 0 && <Divider />}
        <Link destination={row.url} modifiers={[accessibilityLabel(row.accessibilityLabel)]}>
          <HStack
            alignment="firstTextBaseline"
            spacing={10}
            modifiers={[foregroundStyle(colors.textPrimary), flexibleFrame]}
          >
            <Text modifiers={[font({ textStyle, weight: 'bold' }), monospacedDigit()]}>
              {index + 1}
            </Text>
            <VStack alignment="leading" spacing={4}>
              <Text
                markdownEnabled
                modifiers={[
                  font({ textStyle }),
                  tint(colors.amountText),
                  multilineTextAlignment('leading'),
                  lineLimit(isLarge ? 3 : 2),
                ]}
              >
                {row.headlineMarkdown}
              </Text>
              {isLarge && (
                <Text
                  modifiers={[
                    font({ textStyle: 'caption' }),
                    foregroundStyle(colors.textSecondary),
                    lineLimit(1),
                  ]}
                >
                  {row.details}
                </Text>
              )}
            </VStack>
          </HStack>
        </Link>
      </VStack>
    );
  }

  return (
    <VStack
      spacing={0}
      modifiers={[
        dynamicTypeSize({ max: 'xxxLarge' }),
        containerBackground(colors.cardBackground, 'widget'),
        widgetURL('dollardocket:///'),
      ]}
    >
      {header}
      <VStack spacing={0} modifiers={[padding({ horizontal: 16, bottom: 4 })]}>
        {rows.length > 0 ? rows.map(renderRow) : emptyState}
      </VStack>
    </VStack>
  );
}
