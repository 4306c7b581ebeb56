import type { Schemas } from '@lintel/api-client';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRetainedValue } from '../../hooks/useRetainedValue';
import { Button, RowGroup, SectionLabel, Sheet } from '../ui';
import { InviteActions } from './InviteActions';
import { MemberRow } from './MemberRow';
import { RemoveMemberDialog } from './RemoveMemberDialog';

type Member = Schemas['HouseholdMember'];

/** iOS presents the dialog only after the sheet has closed, which is the step between them. */
type Step = 'closed' | 'sheet' | 'sheetClosing' | 'dialog';

interface MemberListProps {
  members: Member[];
  isEditable: boolean;
}

export function MemberList({ members, isEditable }: MemberListProps): ReactElement {
  const { t } = useTranslation('household');
  const [selectedId, setSelectedId] = useState<string>();
  const [step, setStep] = useState<Step>('closed');
  // Read from the list, so that the actions follow an invite that is accepted meanwhile.
  const selectedMember = useRetainedValue(members.find(({ id }) => id === selectedId));
  const closeModal = (): void => setStep('closed');

  function selectMember({ id }: Member): void {
    setSelectedId(id);
    setStep('sheet');
  }

  function renderSection(title: string, status: Member['status']): ReactNode {
    const sectionMembers = members.filter((member) => member.status === status);
    if (sectionMembers.length === 0) return null;
    return (
      <>
        <SectionLabel>{title}</SectionLabel>
        <RowGroup>
          {sectionMembers.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={
                isEditable && member.role === 'household' ? () => selectMember(member) : undefined
              }
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <>
      {renderSection(t('members'), 'active')}
      {renderSection(t('invited'), 'invited')}
      {selectedMember && (
        <>
          <Sheet
            isVisible={step === 'sheet'}
            title={t(selectedMember.status === 'invited' ? 'invite.details' : 'member')}
            onClose={closeModal}
            onHidden={() => step === 'sheetClosing' && setStep('dialog')}
          >
            <RowGroup>
              <MemberRow member={selectedMember} />
            </RowGroup>
            {selectedMember.status === 'invited' ? (
              <InviteActions member={selectedMember} onDone={closeModal} />
            ) : (
              <Button
                label={t('remove.action')}
                icon="person-remove-outline"
                tone="danger"
                size="large"
                onPress={() => setStep('sheetClosing')}
              />
            )}
          </Sheet>
          <RemoveMemberDialog
            isVisible={step === 'dialog'}
            member={selectedMember}
            onClose={closeModal}
          />
        </>
      )}
    </>
  );
}
