import { cycleName, movementById } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import Fill from '../../components/Fill';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useDraftStore } from '../../data/drafts';
import { draftKey } from '../../data/scoreDrafts';
import { useLoadUnit } from '../../data/units';
import { joinFacts, loadOf } from '../../utils/format';
import { draftText } from './stations';

const MissedDraft = ({ draft }) => {
  const store = useDraftStore();
  const loadUnit = useLoadUnit();
  const [isAsking, setAsking] = useState(false);
  const name = joinFacts(movementById(draft.movementId).name, cycleName(draft.cycleId));
  const result = [draftText(draft), loadOf(draft, loadUnit)].filter(Boolean).join(' at ');

  return (
    <Row>
      <Fill>
        <AppText kind="figure">{result}</AppText>
        <AppText kind="note" tone="secondary">
          {name}
        </AppText>
      </Fill>
      <IconButton
        icon="trash-can-outline"
        label={`Discard ${name}`}
        tone="secondary"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          destructive
          icon="trash-can-outline"
          title={`Discard ${result}?`}
          message="This phone has the only copy."
          cancelLabel="Keep"
          confirmLabel="Discard"
          onCancel={() => setAsking(false)}
          onConfirm={() => store.remove(draftKey(draft))}
        />
      )}
    </Row>
  );
};

/** Drafts whose week has closed. They stay until they are sent, entered by a coach or discarded. */
const MissedDrafts = ({ drafts }) => (
  <Card label="Missed the week" aside={<Pill tone="warning" label="Not saved" />}>
    {drafts.map((draft) => (
      <MissedDraft key={draftKey(draft)} draft={draft} />
    ))}
    <AppText kind="note" tone="secondary">
      Show a coach, who can enter a score for you or grant late entry.
    </AppText>
  </Card>
);

export default MissedDrafts;
