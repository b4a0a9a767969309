import { buildFileName } from '../lib/file-names';
import { createFormatter } from '../lib/formatter';
import { buildReport } from '../lib/report/build';
import { renderHtmlReport } from '../lib/report/html';
import { renderTextReport } from '../lib/report/text';
import { getCompany } from '../lib/snapshot';
import { toLocalDay } from '../utils/dates';
import type { Services, ShareResult } from './services';

export type ReportType = 'pdf' | 'txt';

export async function shareReport(services: Services, type: ReportType): Promise<ShareResult> {
  const snapshot = await services.storage.readSnapshot();
  const company = getCompany(snapshot);
  const today = toLocalDay(services.getNow());
  const report = buildReport(snapshot, today, createFormatter(services.locale, company.currency));
  return services.files.shareFile({
    name: buildFileName('report', company.name, today, type),
    type,
    content: type === 'pdf' ? renderHtmlReport(report) : renderTextReport(report),
  });
}
