import type { Resident } from '@care/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ResidentSearch } from '../../components/residents/ResidentSearch';
import { useDraftFamilyIds } from '../../hooks/useCounts';

interface RecipientListProps extends PropsWithChildren {
  title: string;
  titleActions?: ReactNode;
  settingId: string;
  /** For a choice that puts a finished text under a family's name, where the second tap of a double tap must not choose. */
  guarded?: boolean;
  onChoose(resident: Resident): void;
}

/** The residents whose family can be written to. Children stand between the search field and the list. */
export function RecipientList({
  title,
  titleActions,
  settingId,
  guarded,
  onChoose,
  children,
}: RecipientListProps) {
  return (
    <ScreenFrame title={title} actions={titleActions}>
      <ResidentSearch
        settingId={settingId}
        status="active"
        guarded={guarded}
        draftFamilyIds={useDraftFamilyIds(settingId)}
        onPress={onChoose}
      >
        {children}
      </ResidentSearch>
    </ScreenFrame>
  );
}
