import type { ReactElement } from 'react';

import { NUMBER_FIELD_NAMES, type ProblemNumberField, type WorkingLine } from '../lib/workings';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Equation } from './Equation';
import { Column, Row } from './Layout';

interface WorkingRowProps {
  line: WorkingLine;
  onEditField: (field: ProblemNumberField) => void;
}

export function WorkingRow({ line, onEditField }: WorkingRowProps): ReactElement {
  const isUnknown = line.missingFields.length > 0;
  return (
    <Column gap="xs">
      <Equation label={line.label} equation={line.equation} />
      <AppText variant="detail" color={isUnknown ? colors.warning : colors.textMuted}>
        {line.explanation}
      </AppText>
      {isUnknown && (
        <Row isWrapping>
          {line.missingFields.map((field) => (
            <Chip
              key={field}
              role="button"
              label={`Add ${NUMBER_FIELD_NAMES[field]}`}
              trailingIcon="chevron-forward"
              isActive={false}
              onPress={() => onEditField(field)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
