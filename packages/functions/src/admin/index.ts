export { resolveReportCase } from './resolveReportCase';
export { submitReport } from './submitReport';
export { liftSuspension } from './suspensions';
