import { recordEntry } from '../../src/services/history';
import { updateImprovement } from '../../src/services/improvements';
import { buildBackup, buildImprovement, buildProblem, TODAY } from './builders';
import { createRestoredServices } from './test-services';

/** Creates services with one improvement that has no figures, and shortcuts that act on it. */
export async function createImprovementDriver() {
  const improvement = buildImprovement();
  const services = await createRestoredServices(
    buildBackup({ problems: [buildProblem({ id: 'problem' })], improvements: [improvement] }),
  );
  const blankFigure = { date: TODAY };
  const blankForm = {
    ...improvement,
    estimated: blankFigure,
    confirmed: blankFigure,
    current: blankFigure,
  };

  return {
    services,
    readImprovement: () => services.database.getRow('improvements', improvement.id),
    readEntries: () => services.database.listRows('improvementEntries'),
    recordFigure: (figure, hours, date = TODAY) =>
      recordEntry(services, { improvementId: improvement.id, figure, hours, date, note: null }),
    submitForm: (figures) =>
      updateImprovement(services, improvement.id, { ...blankForm, ...figures }),
  };
}
