import { cycleName } from '@fitness-benchmark-tracker/rules';
import { useExportQuarter } from '../../data/exports';
import ExportRow from './ExportRow';

const QuarterRow = ({ cycleId }) => (
  <ExportRow
    title={`Export ${cycleName(cycleId)}`}
    subtitle="A spreadsheet with a row for each member"
    sheet={useExportQuarter(cycleId)}
  />
);

// The key keeps one quarter's failure from showing under another.
const ExportQuarter = ({ cycleId }) => <QuarterRow key={cycleId} cycleId={cycleId} />;

export default ExportQuarter;
