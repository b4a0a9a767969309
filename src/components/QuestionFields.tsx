import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { FREQUENCY_UNITS, type FrequencyUnit, type ProblemDraft, SCORE_NAMES } from '../lib/model';
import { DONT_KNOW, type ScriptStep } from '../lib/script';
import { Button } from './Button';
import { Field } from './Field';
import { Column } from './Layout';
import { NumberField } from './NumberField';
import { ScoreField } from './ScoreField';
import { SegmentedControl } from './SegmentedControl';
import { TextField } from './TextField';

interface QuestionFieldsProps {
  step: ScriptStep;
  /** A "conversation" displays one step under its question. A "form" displays all steps, labelled. */
  layout: 'conversation' | 'form';
  onNext?: () => void;
}

const UNIT_OPTIONS = FREQUENCY_UNITS.map((unit) => ({ value: unit, label: `a ${unit}` }));

function HourlyCostField({ layout, onNext }: Omit<QuestionFieldsProps, 'step'>): ReactElement {
  const { getValues } = useFormContext<ProblemDraft>();
  const [isExpanded, setIsExpanded] = useState(
    layout === 'form' || Boolean(getValues('hourlyCost')),
  );
  if (!isExpanded) {
    return (
      <Button
        label="Use a different hourly cost"
        variant="text"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <NumberField
      name="hourlyCost"
      label="Hourly cost override"
      help={`Empty or “${DONT_KNOW}” means the company's rate.`}
      onNext={onNext}
    />
  );
}

/** The controls that answer one step of a script. */
export function QuestionFields({ step, layout, onNext }: QuestionFieldsProps): ReactElement {
  const isConversation = layout === 'conversation';
  const numberProps = { autoFocus: isConversation, onNext };

  switch (step.type) {
    case 'title':
      return (
        <TextField
          name="title"
          label="Title"
          inputProps={{ autoFocus: isConversation, placeholder: 'Name the problem in a few words' }}
          onNext={onNext}
        />
      );
    case 'why':
    case 'challenge':
      return (
        <TextField
          name={step.type === 'why' ? 'why' : `answers.${step.answerIndex}.answer`}
          label={step.prompt}
          isLabelHidden={isConversation}
          inputProps={{
            autoFocus: isConversation,
            multiline: true,
            placeholder: 'In their own words (optional)',
          }}
          onNext={onNext}
        />
      );
    case 'frequency':
      return (
        <NumberField name="freqCount" label="How many times" {...numberProps}>
          <Field<FrequencyUnit | null>
            name="freqUnit"
            label="Period"
            isLabelHidden
            renderControl={({ value, onChange }) => (
              <SegmentedControl
                label="Period"
                options={UNIT_OPTIONS}
                selectedValue={value}
                onSelect={onChange}
              />
            )}
          />
        </NumberField>
      );
    case 'minutes':
      return <NumberField name="minutesEach" label="Minutes each time" {...numberProps} />;
    case 'people':
      return (
        <Column gap="lg">
          <NumberField name="people" label="People each time" isInteger {...numberProps} />
          <HourlyCostField layout={layout} onNext={onNext} />
        </Column>
      );
    case 'scores':
      return (
        <Column gap="section">
          {SCORE_NAMES.map((name) => (
            <ScoreField key={name} name={name} />
          ))}
        </Column>
      );
  }
}
