import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';

const LABEL = 'Practice with the clock';

/** Opens the practice clock. A `compact` one fits in a row. */
const PracticeButton = ({ compact }) => {
  const navigation = useNavigation();
  const open = () => navigation.navigate('Practice');
  return (
    <Button
      kind="quiet"
      icon="timer-outline"
      label={compact ? 'Practice' : LABEL}
      aria-label={LABEL}
      compact={compact}
      onPress={open}
    />
  );
};

export default PracticeButton;
