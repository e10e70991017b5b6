import { divisionName, fullDate, isVerified } from '@fitness-benchmark-tracker/rules';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useMe } from '../../data/me';

const DivisionRow = () => {
  const navigation = useNavigation();
  const { user, division, cycle } = useMe();
  if (!isVerified(user)) return null;
  return (
    <ListRow
      icon={division ? 'lock' : 'shield-star'}
      title={division ? divisionName(division) : 'Pick a division'}
      subtitle={
        division ? `Locked until ${fullDate(cycle.endDate)}` : 'It sets your targets for this cycle'
      }
      onPress={() => navigation.navigate('Division')}
    />
  );
};

export default DivisionRow;
