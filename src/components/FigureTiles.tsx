import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FIGURE_LABELS } from '../lib/improvements/status';
import { FIGURE_UNIT, type FigureSummary } from '../lib/improvements/summaries';
import {
  colors,
  figureColors,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
  type TextVariant,
  typography,
} from '../theme';
import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { Column } from './Layout';

/** Largest first. */
const VALUE_VARIANTS = ['figure', 'title', 'strong'] as const;

/** An upper estimate of a bold character's width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** Returns the largest variant at which three tiles fit across, or `null` if they must stack. */
function findFittingVariant(
  summaries: readonly FigureSummary[],
  windowWidth: number,
  fontScale: number,
): TextVariant | null {
  const rowWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  const textWidth = (rowWidth - 2 * spacing.sm) / summaries.length - 2 * spacing.xs;
  const canFit = (text: string, variant: TextVariant): boolean =>
    text.length * typography[variant].fontSize * fontScale * CHARACTER_WIDTH_RATIO <= textWidth;

  if (!canFit(FIGURE_LABELS.confirmed, 'label')) return null;
  const values = summaries.filter(({ isKnown }) => isKnown).map(({ value }) => value);
  return VALUE_VARIANTS.find((variant) => values.every((value) => canFit(value, variant))) ?? null;
}

export function FigureTiles({ summaries }: { summaries: readonly FigureSummary[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingVariant = findFittingVariant(summaries, width, fontScale);
  const isRow = fittingVariant !== null;

  return (
    <Column gap="sm">
      <AppText variant="detailStrong" color={colors.violetLight}>
        {FIGURE_UNIT}
      </AppText>
      <View style={[styles.tiles, isRow && styles.row]}>
        {summaries.map(({ figure, value, isKnown, caption }) => {
          const { tile, onTile } = figureColors[figure];
          return (
            <GradientView
              key={figure}
              gradient={tile}
              accessible
              role="group"
              aria-label={`${FIGURE_LABELS[figure]}: ${value}${caption && `, ${caption}`}`}
              style={[styles.tile, isRow && styles.rowTile]}
            >
              <AppText variant="label" color={onTile} isCentered>
                {FIGURE_LABELS[figure]}
              </AppText>
              <View style={styles.value}>
                <AppText
                  variant={isKnown ? (fittingVariant ?? 'title') : 'detailStrong'}
                  color={onTile}
                  isCentered
                >
                  {value}
                </AppText>
              </View>
              <AppText variant="label" color={onTile} isCentered style={styles.caption}>
                {caption}
              </AppText>
            </GradientView>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: {
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.medium,
  },
  rowTile: { flex: 1 },
  value: { flexGrow: 1, minHeight: typography.figure.lineHeight, justifyContent: 'center' },
  caption: { minHeight: typography.label.lineHeight },
});
