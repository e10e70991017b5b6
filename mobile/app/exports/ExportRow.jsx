import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';

/** A row that runs one of the exports in data/exports.js, and says when it failed. */
const ExportRow = ({ title, subtitle, sheet }) => (
  <>
    <ListRow
      icon="file-export-outline"
      title={title}
      subtitle={sheet.busy ? 'Making the file…' : subtitle}
      onPress={sheet.run}
    />
    {sheet.error && (
      <Notice
        tone="danger"
        title="Not exported"
        message={sheet.error.message}
        actions={[{ label: 'Try again', onPress: sheet.run }]}
      />
    )}
  </>
);

export default ExportRow;
