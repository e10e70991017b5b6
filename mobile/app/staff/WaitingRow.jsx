import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import { useWaitingCount } from '../../data/rights';

/** A row that carries the count of waiting requests. */
const WaitingRow = (props) => {
  const waiting = useWaitingCount();
  return (
    <ListRow
      {...props}
      trailing={waiting > 0 && <Pill tone="warning" label={`${waiting} waiting`} />}
    />
  );
};

export default WaitingRow;
