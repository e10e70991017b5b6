import { WHAT_STAFF_SEE } from '@fitness-benchmark-tracker/rules';
import AppText from '../../components/AppText';
import Card from '../../components/Card';

const WhatStaffSee = () => (
  <Card label="What staff can see">
    <AppText kind="note" tone="secondary">
      {WHAT_STAFF_SEE}
    </AppText>
  </Card>
);

export default WhatStaffSee;
