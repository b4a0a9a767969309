import type { ReactElement } from 'react';

import { AnswerRow } from '../../src/components/AnswerRow';
import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { WorkingRow } from '../../src/components/WorkingRow';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { getAnnualHours, getFigures } from '../../src/lib/figures';
import type { ProblemInput } from '../../src/lib/model';
import { describeAnswer, listStepFields, type ScriptStep } from '../../src/lib/script';
import { getCompany } from '../../src/lib/snapshot';
import { buildWorkings, type ProblemNumberField } from '../../src/lib/workings';

interface AnswerReviewProps {
  input: ProblemInput;
  steps: readonly ScriptStep[];
  onEditStep: (stepIndex: number) => void;
}

/** Reads the answers back with the annual hours. It shows no money: the respondent can see it. */
export function AnswerReview({ input, steps, onEditStep }: AnswerReviewProps): ReactElement {
  const company = getCompany(useSnapshot());
  const formatter = useFormatter();
  const workings = buildWorkings(input, company, formatter);
  const hours = getAnnualHours(getFigures(input, company));

  function handleEditField(field: ProblemNumberField): void {
    onEditStep(steps.findIndex((step) => listStepFields(step).includes(field)));
  }

  return (
    <>
      <AppText role="heading" variant="question" isCentered>
        {hours === null
          ? 'The hours are unknown for now. Is the rest right?'
          : `That comes to ${formatter.formatRounded(hours)} hours a year. Does it sound right?`}
      </AppText>
      <Card>
        {hours !== null && <WorkingRow line={workings.occurrences} onEditField={handleEditField} />}
        <WorkingRow line={workings.hours} onEditField={handleEditField} />
      </Card>
      <Card isDense>
        {steps.map((step, stepIndex) => (
          <AnswerRow
            key={stepIndex}
            question={step.prompt}
            answer={describeAnswer(step, input, formatter)}
            onEdit={() => onEditStep(stepIndex)}
          />
        ))}
      </Card>
    </>
  );
}
