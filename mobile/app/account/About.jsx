import { privacyNotice, supportText } from '@fitness-benchmark-tracker/rules';
import { Linking } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import { useAbout } from '../../data/about';
import { joinFacts } from '../../utils/format';
import { contactLink } from './contactLink';

const About = () => {
  const about = useAbout();
  const link = about.supportContact && contactLink(about.supportContact);

  return (
    <DetailScreen
      eyebrow={about.gymName}
      title="Privacy and support"
      summary={joinFacts(about.appName, `Version ${about.version}`)}
    >
      <Card label="Support">
        <AppText selectable>{supportText(about)}</AppText>
        {link && (
          // A phone with nothing to open it still shows the contact, to copy.
          <Button
            kind="quiet"
            compact
            label="Get in touch"
            onPress={() => Linking.openURL(link).catch(() => {})}
          />
        )}
      </Card>
      {privacyNotice(about).map(({ id, title, paragraphs }) => (
        <Card key={id} label={title}>
          {paragraphs.map((words) => (
            <AppText key={words}>{words}</AppText>
          ))}
        </Card>
      ))}
    </DetailScreen>
  );
};

export default About;
