import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { NumberInput, ScoreName } from '../lib/model';
import { colors, MIN_TOUCH_SIZE, radii } from '../theme';
import { capitalizeText } from '../utils/text';
import { AppText } from './AppText';
import { DontKnowChip } from './DontKnowChip';
import { Field } from './Field';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const SCORES = ['1', '2', '3', '4', '5'];

const SCORE_WORDING: Record<ScoreName, { question: string; lowest: string; highest: string }> = {
  effort: {
    question: 'How much work is the fix?',
    lowest: 'A quick job',
    highest: 'A big project',
  },
  risk: { question: 'Could the fix go wrong?', lowest: 'Very safe', highest: 'Could do real harm' },
  disruption: {
    question: 'Would the fix upset daily work?',
    lowest: 'Hardly noticed',
    highest: 'Upsets everyone',
  },
};

export function ScoreField({ name }: { name: ScoreName }): ReactElement {
  const label = capitalizeText(name);
  const { question, lowest, highest } = SCORE_WORDING[name];
  return (
    <Field<NumberInput>
      name={name}
      label={label}
      isLabelHidden
      renderControl={({ value, onChange }) => (
        <>
          <Row isWrapping>
            <Column style={styles.heading}>
              <AppText variant="strong">{label}</AppText>
              <AppText variant="detail">{question}</AppText>
            </Column>
            <DontKnowChip fieldLabel={label} value={value} onChange={onChange} />
          </Row>
          <Row role="radiogroup" aria-label={label} gap="xs" style={styles.spread}>
            {SCORES.map((score) => (
              <Touchable
                key={score}
                role="radio"
                aria-label={`${label} ${score}`}
                aria-checked={score === value}
                onPress={() => onChange(score)}
                style={[styles.option, score === value && styles.selected]}
              >
                <AppText variant="strong">{score}</AppText>
              </Touchable>
            ))}
          </Row>
          <Row style={styles.spread}>
            <AppText variant="label">1: {lowest}</AppText>
            <AppText variant="label" style={styles.highest}>
              5: {highest}
            </AppText>
          </Row>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexBasis: 140 },
  spread: { justifyContent: 'space-between', alignItems: 'flex-start' },
  option: {
    minWidth: MIN_TOUCH_SIZE + 4,
    minHeight: MIN_TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.violet,
  },
  selected: { backgroundColor: colors.violetDeep, borderColor: colors.text },
  highest: { textAlign: 'right' },
});
