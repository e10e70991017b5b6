import { useNavigation } from '@react-navigation/native';
import Header from './Header';
import Screen from './Screen';

const DetailScreen = ({ eyebrow, title, summary, action, onBack, ...props }) => {
  const navigation = useNavigation();
  const header = (
    <Header
      eyebrow={eyebrow}
      title={title}
      summary={summary}
      action={action}
      onBack={onBack ?? navigation.goBack}
    />
  );
  return <Screen header={header} {...props} />;
};

export default DetailScreen;
