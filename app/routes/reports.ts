import ReportDay from '../caregiver/report-day';
import Reports from '../caregiver/reports';
import type { Screens } from './screens';

export const reportsScreens: Screens = { Reports: () => Reports, ReportDay: () => ReportDay };
