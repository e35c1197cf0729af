import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  shadow,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { IosWidgetProps } from '@/services/adapters/iosWidgetPublisher';

/**
 * The iOS widget. Babel turns this function into a string that runs in the widget extension, so it
 * can use only its parameters and the imports from @expo/ui. WidgetKit's placeholder has no props.
 */
export function EclipseWidget(
  props: Partial<IosWidgetProps>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { entry, colors } = props;
  if (!entry || !colors) {
    return <Text modifiers={[containerBackground('black', 'widget')]}>Umbrario</Text>;
  }

  const isSmall = environment.widgetFamily === 'systemSmall';
  const glyphSize = isSmall ? 20 : 76;
  const symbols = {
    total: 'circle',
    annular: 'circle',
    partial: 'moon.fill',
    limit: 'moon.fill',
    none: 'circle.dashed',
  } as const;
  const glyph = (
    <Image
      systemName={symbols[entry.glyph]}
      modifiers={[
        font({ size: glyphSize, weight: entry.glyph === 'annular' ? 'heavy' : 'light' }),
        foregroundStyle(colors.glyph),
        shadow({ radius: entry.glyph === 'total' ? glyphSize / 6 : 0, color: colors.glyph }),
        accessibilityHidden(true),
      ]}
    />
  );

  const createTextModifiers = (
    fontOptions: Parameters<typeof font>[0],
    color: string,
    lineCount: number,
  ): ReturnType<typeof font>[] => [
    font(fontOptions),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(lineCount),
    minimumScaleFactor(fontOptions.design === 'serif' ? 0.4 : 0.75),
  ];
  const valueSize = entry.countdownEndMs === undefined ? 46 : 34;
  const valueModifiers = createTextModifiers(
    { size: isSmall ? valueSize : 46, weight: 'medium', design: 'serif' },
    colors.textPrimary,
    1,
  );
  const titleModifiers = createTextModifiers({ size: 13, weight: 'semibold' }, colors.glyph, 1);
  const captionModifiers = createTextModifiers(
    { size: 13, weight: 'semibold' },
    colors.textPrimary,
    1,
  );
  const detailModifiers = createTextModifiers({ size: 12 }, colors.textSecondary, 3);

  return (
    <HStack
      spacing={16}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        // iOS 16 has neither content margins nor container backgrounds.
        environment.widgetContentMargins
          ? containerBackground(colors.background, 'widget')
          : background(colors.background),
      ]}
    >
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={4}>
          <Text modifiers={titleModifiers}>{entry.title}</Text>
          <Spacer minLength={0} />
          {isSmall ? glyph : null}
        </HStack>
        <Spacer minLength={0} />
        {entry.countdownEndMs === undefined ? (
          <Text modifiers={valueModifiers}>{entry.value}</Text>
        ) : (
          <Text
            timerInterval={{
              lower: new Date(entry.startMs),
              upper: new Date(entry.countdownEndMs),
            }}
            countsDown
            modifiers={valueModifiers}
          />
        )}
        <Text modifiers={captionModifiers}>{entry.caption}</Text>
        <Text modifiers={detailModifiers}>{entry.detail}</Text>
      </VStack>
      {isSmall ? null : glyph}
    </HStack>
  );
}
