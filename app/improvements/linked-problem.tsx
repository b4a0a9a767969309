import type { ReactElement } from 'react';

import { AnswerRow } from '../../src/components/AnswerRow';
import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { Equation } from '../../src/components/Equation';
import { LinkRow } from '../../src/components/LinkRow';
import { Section } from '../../src/components/Section';
import { useFormatter } from '../../src/hooks/useFormatter';
import { listMoneyEquations } from '../../src/lib/improvements/comparisons';
import { FIGURE_LABELS } from '../../src/lib/improvements/status';
import type { Improvement } from '../../src/lib/model';
import { describeAnnualHours } from '../../src/lib/problem-summaries';
import type { RankedProblem } from '../../src/lib/ranking';
import { NOT_ANSWERED } from '../../src/lib/script';
import { describeRateSource } from '../../src/lib/workings';
import { colors, figureColors } from '../../src/theme';
import { useAppNavigation } from '../routes';

interface LinkedProblemProps {
  ranked: RankedProblem;
  improvement: Improvement;
}

export function LinkedProblem({
  ranked: { problem, figures },
  improvement,
}: LinkedProblemProps): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const moneyEquations =
    figures.hourlyRate === null
      ? []
      : listMoneyEquations(improvement, figures.hourlyRate, formatter);

  return (
    <>
      <Section title="The problem">
        <Card isDense>
          <LinkRow
            icon="podium-outline"
            title={problem.title}
            detail={describeAnnualHours(figures, formatter)}
            onPress={() => navigation.navigate('ProblemDetail', { problemId: problem.id })}
          />
          <AnswerRow question="Why it was done that way" answer={problem.why || NOT_ANSWERED} />
        </Card>
      </Section>
      {moneyEquations.length > 0 && (
        <Section title="What the time is worth">
          <Card>
            {moneyEquations.map(({ figure, equation }) => (
              <Equation
                key={figure}
                label={FIGURE_LABELS[figure]}
                labelColor={figureColors[figure].onPage}
                equation={equation}
              />
            ))}
            <AppText variant="detail" color={colors.textMuted}>
              hours saved a year × {describeRateSource(problem)}
            </AppText>
          </Card>
        </Section>
      )}
    </>
  );
}
