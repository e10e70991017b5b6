import { movementById, unitWord } from '@fitness-benchmark-tracker/rules';
import AppText from '../../components/AppText';
import { useRisingNumber } from '../../utils/useRisingNumber';

/** A new PR's figure, counting up. Screen readers would read out every step, so it is hidden. */
const RisingScore = ({ record: { score, beaten }, style }) => {
  const figure = useRisingNumber(beaten?.value ?? 0, score.value);
  const unit = unitWord(movementById(score.movementId), score.value);
  return (
    <AppText kind="hero" tone="accent" aria-hidden style={style}>
      {figure}
      <AppText kind="strong" tone="accent">{` ${unit}`}</AppText>
    </AppText>
  );
};

export default RisingScore;
