import Pill from './Pill';

const WaitingPill = () => (
  <Pill icon="cloud-upload-outline" tone="secondary" label="Waiting to sync" />
);

export default WaitingPill;
