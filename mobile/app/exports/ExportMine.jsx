import { useExportMine } from '../../data/exports';
import ExportRow from './ExportRow';

const ExportMine = () => (
  <ExportRow
    title="Export my data"
    subtitle="Everything that is yours, as a spreadsheet"
    sheet={useExportMine()}
  />
);

export default ExportMine;
