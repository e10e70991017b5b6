import { isStaff, isVerified } from '@fitness-benchmark-tracker/rules';
import { useMe } from '../../data/me';
import { useRightsWatch } from '../../data/rights';
import account from '../account/screens';
import challenge from '../challenge/screens';
import coachedClass from '../class/screens';
import division from '../division/screens';
import goals from '../goals/screens';
import health from '../health/screens';
import learn from '../learn/screens';
import logging from '../logging/screens';
import membership from '../membership/screens';
import program from '../program/screens';
import recap from '../recap/screens';
import records from '../records/screens';
import staff from '../staff/screens';
import Navigation from './Navigation';
import Tabs from './Tabs';

// Each flow lists its screens by who may open them: `everyone`, `verified` or `staff`.
const FLOWS = [
  account,
  challenge,
  coachedClass,
  division,
  goals,
  health,
  learn,
  logging,
  membership,
  program,
  recap,
  records,
  staff,
];

const screensFor = (user) =>
  Object.assign(
    { Tabs: () => Tabs },
    ...FLOWS.flatMap((flow) => [
      flow.everyone,
      isVerified(user) && flow.verified,
      isStaff(user) && flow.staff,
    ]),
  );

// A screen that leaves the list closes by itself, so losing a right never strands anyone on it.
const MemberStack = () => {
  const { user } = useMe();
  useRightsWatch();
  return <Navigation screens={screensFor(user)} />;
};

export default MemberStack;
