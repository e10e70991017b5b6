import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';

const PracticeButton = (props) => {
  const navigation = useNavigation();
  return (
    <Button
      kind="quiet"
      icon="timer-outline"
      label="Practice with the clock"
      onPress={() => navigation.navigate('Practice')}
      {...props}
    />
  );
};

export default PracticeButton;
