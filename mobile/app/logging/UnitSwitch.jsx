import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import WaitingPill from '../../components/WaitingPill';
import WriteNotice from '../../components/WriteNotice';
import { UNIT_CHOICES } from '../../constants/choices';
import { useChooseLoadUnit, useLoadUnit, useUnitWrite } from '../../data/units';

/** kg or lb alone, for beside a field. */
export const UnitChoice = () => (
  <Segmented
    label="Load unit"
    options={UNIT_CHOICES}
    value={useLoadUnit()}
    onChange={useChooseLoadUnit()}
  />
);

/** The account's unit as a labelled row, which says when the account has yet to hear of a change. */
const UnitSwitch = () => {
  const write = useUnitWrite();
  return (
    <>
      <Row spread wraps>
        <AppText kind="headline">Weights in</AppText>
        {write?.status === 'unconfirmed' && <WaitingPill />}
        <UnitChoice />
      </Row>
      {write?.status === 'refused' && (
        <WriteNotice write={{ ...write, canRetry: true }} title="Changed on this phone only" />
      )}
    </>
  );
};

export default UnitSwitch;
