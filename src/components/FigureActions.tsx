import type { ReactElement } from 'react';

import { FIGURE_ACTION_LABELS } from '../lib/improvements/summaries';
import { FIGURE_NAMES, type FigureName, type Improvement } from '../lib/model';
import { Button, ButtonRow } from './Button';

interface FigureActionsProps {
  improvement: Improvement;
  onSelect: (figure: FigureName) => void;
}

function getLikelyNextFigure({ estimatedHours, confirmedHours }: Improvement): FigureName {
  if (confirmedHours !== null) return 'current';
  return estimatedHours === null ? 'estimated' : 'confirmed';
}

/** Estimate, Confirm and Re-check. All three are always available; the usual next one is filled. */
export function FigureActions({ improvement, onSelect }: FigureActionsProps): ReactElement {
  const likelyNextFigure = getLikelyNextFigure(improvement);
  return (
    <ButtonRow>
      {FIGURE_NAMES.map((figure) => (
        <Button
          key={figure}
          label={FIGURE_ACTION_LABELS[figure]}
          variant={figure === likelyNextFigure ? 'primary' : 'outlined'}
          flexGrow={1}
          onPress={() => onSelect(figure)}
        />
      ))}
    </ButtonRow>
  );
}
